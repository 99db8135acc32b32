import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { LedgerRecords } from '@/schemas/ledger';

import {
  createBackup,
  downloadBackup,
  getCheckpointName,
  openBackups,
  pickBackupFile,
  relaunchWithRestoreFlag,
} from '../browser/backup-steps';
import { pressButton } from '../browser/preview-page';
import type { Scene } from '../browser/scene';
import { createBackupText } from '../sample-ledger/create-backup-text';

/** Edits a game and a play, and repeats eight plays, as a second device might have. */
function editLedger({ games, plays, revisions }: LedgerRecords): void {
  const now = new Date().toISOString();
  const catan = games.find(({ name }) => name === 'Catan');
  if (catan) Object.assign(catan, { typicalMinutes: 45, updatedAt: now });

  const uneditedRevisions = revisions.filter(
    ({ id, seq }) => seq === 1 && plays.some((play) => play.latestRevisionId === id),
  );
  for (const revision of uneditedRevisions.slice(0, 1)) {
    revisions.push({ ...revision, id: randomUUID(), seq: 2, kind: 'correct', recordedAt: now });
  }
  for (const revision of uneditedRevisions.slice(1, 9)) {
    const repetition = { ...revision, id: randomUUID(), playId: randomUUID() };
    revisions.push(repetition);
    plays.push({
      id: repetition.playId,
      createdAt: now,
      status: 'active',
      latestRevisionId: repetition.id,
    });
  }
}

async function openFilledBackups(page: Page): Promise<void> {
  await openBackups(page);
  await createBackup(page);
}

async function openConflictPreview(page: Page): Promise<void> {
  await openFilledBackups(page);
  const records: LedgerRecords = JSON.parse(await downloadBackup(page)).payload;
  editLedger(records);
  await pickBackupFile(page, await createBackupText(records));
  await page.getByText('Checksum is valid').waitFor();
  await page.getByText(/^Backup created/).waitFor({ state: 'hidden' });
}

async function openMergeResult(page: Page): Promise<void> {
  await openConflictPreview(page);
  await pressButton(page, 'Confirm merge');
  await page.getByText('Backup merged').waitFor();
}

export const SCENES: Scene[] = [
  { name: 'backups-empty', runSteps: openBackups },
  {
    name: 'backups-list',
    async runSteps(page: Page): Promise<void> {
      await openMergeResult(page);
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'backups-storage-full',
    query: { storage: 'full' },
    async runSteps(page: Page): Promise<void> {
      await openBackups(page);
      await pressButton(page, 'Create a backup');
      await page.getByText(/^No backup was made/).waitFor();
    },
  },
  { name: 'restore-preview', runSteps: openConflictPreview },
  {
    name: 'restore-damaged',
    async runSteps(page: Page): Promise<void> {
      await openBackups(page);
      await pickBackupFile(page, '{"format":');
      await page.getByText(/^Backup is damaged/).waitFor();
    },
  },
  { name: 'restore-result', runSteps: openMergeResult },
  {
    name: 'recovery-interrupted',
    async runSteps(page: Page): Promise<void> {
      await openMergeResult(page);
      await pressButton(page, 'Done');
      await relaunchWithRestoreFlag(page, await getCheckpointName(page));
      await page.getByText('Checkpoint', { exact: true }).waitFor();
    },
  },
  {
    name: 'recovery-unreadable',
    query: { ledger: 'empty' },
    async runSteps(page: Page): Promise<void> {
      await openFilledBackups(page);
      await relaunchWithRestoreFlag(page, 'unfinished-recovery');
    },
  },
];
