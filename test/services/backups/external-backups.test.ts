import {
  dismissBackupReminder,
  getBackupStatus,
  saveBackupToDirectory,
  shareBackup,
} from '@/services/backups/external-backups';
import { createBackup } from '@/services/backups/stored-backups';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup, undoRestore } from '@/services/restore/restore-backup';
import { createFilledLedger, exportBackup, mergeLedger, restoreFile } from '@test/helpers/backups';
import { insertPlay } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

const shareSheet = { shareFile: async () => {}, shareText: async () => {}, saveToDirectory: null };

async function recordLaterPlays(
  context: Awaited<ReturnType<typeof createFilledLedger>>,
  playCount: number,
) {
  context.setCurrentTime(context.getCurrentTime().getTime() + 60_000);
  for (let index = 0; index < playCount; index += 1) {
    await insertPlay(context, context.game, context.players);
  }
}

test('a backup kept only in the app leaves the plays unsaved', async () => {
  const context = await createFilledLedger(3);
  await createBackup(context);
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(3);
});

test('sharing a backup covers only the plays that it holds', async () => {
  const context = await createFilledLedger(3);
  const backup = await createBackup(context);
  await recordLaterPlays(context, 2);
  await shareBackup(context, shareSheet, backup);
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(2);
});

test('sharing an older backup after a newer one does not raise the count', async () => {
  const context = await createFilledLedger(1);
  const olderBackup = await createBackup(context);
  await recordLaterPlays(context, 2);
  await shareBackup(context, shareSheet, await createBackup(context));
  await shareBackup(context, shareSheet, olderBackup);
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(0);
});

test.each([
  ['saved', 0],
  ['cancelled', 3],
] as const)('a save to a directory that is %s leaves %i plays unsaved', async (outcome, count) => {
  const context = await createFilledLedger(3);
  await saveBackupToDirectory(context, async () => outcome, await createBackup(context));
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(count);
});

test('merged plays are unsaved although they were recorded earlier', async () => {
  const context = await createFilledLedger(1);
  await shareBackup(context, shareSheet, await createBackup(context));
  await mergeLedger(context, await createFilledLedger(4));
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(4);
});

test('the file restored on a new phone counts as a backup outside the app', async () => {
  const context = await createTestContext();
  await restoreFile(context, await exportBackup(await createFilledLedger(3)), 'merge');
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(0);
});

describe('after a replace', () => {
  /** Replaces 5 shared plays with the 3 plays of a file that was made earlier. */
  async function replaceSharedLedger() {
    const context = await createFilledLedger(1);
    await recordLaterPlays(context, 4);
    const previousBackup = await createBackup(context);
    await shareBackup(context, shareSheet, previousBackup);
    await restoreFile(context, await exportBackup(await createFilledLedger(3)), 'replace');
    return { context, previousBackup };
  }

  test('plays that are merged in are unsaved, although the previous backup held more', async () => {
    const { context } = await replaceSharedLedger();
    await mergeLedger(context, await createFilledLedger(2));
    expect((await getBackupStatus(context)).unsavedPlayCount).toBe(2);
  });

  test('sharing a backup of the previous ledger covers no play', async () => {
    const { context, previousBackup } = await replaceSharedLedger();
    await mergeLedger(context, await createFilledLedger(2));
    await shareBackup(context, shareSheet, previousBackup);
    expect((await getBackupStatus(context)).unsavedPlayCount).toBe(2);
  });

  test('sharing a new backup covers every play', async () => {
    const { context } = await replaceSharedLedger();
    await mergeLedger(context, await createFilledLedger(2));
    context.setCurrentTime(context.getCurrentTime().getTime() + 60_000);
    await shareBackup(context, shareSheet, await createBackup(context));
    expect((await getBackupStatus(context)).unsavedPlayCount).toBe(0);
  });

  test('an earlier dismissal does not delay the reminder', async () => {
    const context = await createFilledLedger(25);
    const { location } = await createBackup(context);
    await dismissBackupReminder(context);
    await restoreBackup(context, (await previewRestore(context, location)).backup, 'replace');
    expect((await getBackupStatus(context)).isReminderDue).toBe(true);
  });
});

test('the plays that an undo brings back are not covered by the file that replaced them', async () => {
  const context = await createFilledLedger(2);
  const file = await exportBackup(await createFilledLedger(5));
  await undoRestore(context, (await restoreFile(context, file, 'replace')).checkpoint);
  expect((await getBackupStatus(context)).unsavedPlayCount).toBe(2);
});

test.each([
  [24, false],
  [25, true],
])('with %i unsaved plays, isReminderDue is %s', async (playCount, isReminderDue) => {
  expect(await getBackupStatus(await createFilledLedger(playCount))).toMatchObject({
    isReminderDue,
  });
});

test.each([
  [24, false],
  [25, true],
])('%i plays after a dismissal, isReminderDue is %s', async (playCount, isReminderDue) => {
  const context = await createFilledLedger(25);
  await dismissBackupReminder(context);
  await recordLaterPlays(context, playCount);
  expect(await getBackupStatus(context)).toMatchObject({ isReminderDue });
});
