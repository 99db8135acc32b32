import { resolve } from 'node:path';

import type { Page } from '@playwright/test';

import { openTab, pressButton } from './preview-page';

export async function openExport(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Export/);
}

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, 'Import from another app');
}

/** `file` is the name of an import fixture, or the name and the text of any other file. */
export async function chooseImportFile(
  page: Page,
  file: string | { name: string; text: string },
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file'),
  ]);
  await fileChooser.setFiles(
    typeof file === 'string'
      ? resolve(__dirname, '../../test/fixtures/import', file)
      : { name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}
