import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { openPreview, openTab, pressButton } from './preview-page';

export async function openBackups(page: Page): Promise<void> {
  await openTab(page, 'More');
  await pressButton(page, /^Backups/);
}

export async function createBackup(page: Page): Promise<void> {
  await pressButton(page, 'Create a backup');
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}

async function shareBackup(page: Page): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  return download;
}

/** Shares the backup whose actions are shown, and returns the downloaded text. */
export async function downloadBackup(page: Page): Promise<string> {
  return readFile(await (await shareBackup(page)).path(), 'utf8');
}

export async function pickBackupFile(page: Page, content: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Import from a file/),
  ]);
  const buffer = Buffer.from(content);
  await fileChooser.setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

/** Leaves the flag of `restoreId` behind, as a killed app would, and launches again. */
export async function relaunchWithRestoreFlag(page: Page, restoreId: string): Promise<void> {
  await page.evaluate(
    (flagPath) =>
      new Promise((resolve) => {
        const request = indexedDB.open('boxlid-files');
        request.onsuccess = () => {
          const transaction = request.result.transaction('files', 'readwrite');
          transaction.objectStore('files').put(new Blob(), flagPath);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    `state/${restoreId}.restoring`,
  );
  await openPreview(page);
}

/** Returns the file name of the only checkpoint, which is also the id of its restore. */
export async function getCheckpointName(page: Page): Promise<string> {
  await openBackups(page);
  await pressButton(page, /Before an? /);
  return (await shareBackup(page)).suggestedFilename();
}
