import { writePickedFile } from './files';
import { openTab, pressControl, renderApp } from './render-app';
import type { TestContext } from './test-context';

export async function openBackups(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await openTab('More');
  await pressControl(/^Backups/);
  return app;
}

/** Picks a file with `content` on the Backups screen, which opens its preview. */
export async function openRestorePreview(context: TestContext, content: Uint8Array | string) {
  const pickFile = jest.fn(async () => ({
    location: await writePickedFile(context, content),
    displayName: 'backup.json',
  }));
  await openBackups(context, { filePicker: { pickFile } });
  await pressControl(/^Import from a file/);
  return { pickFile };
}
