import { sql } from 'kysely';

import { getUserMessage } from '@/lib/errors';
import { LIMITS } from '@/schemas/limits';
import { listStoredBackups } from '@/services/backups/stored-backups';
import { previewRestore } from '@/services/restore/preview-restore';
import { restoreBackup, undoRestore } from '@/services/restore/restore-backup';
import {
  createFilledLedger,
  exportBackup,
  getLedgerState,
  getRecords,
  mergeLedger,
  previewFile,
  restoreFile,
} from '@test/helpers/backups';
import { listFileNames, readFile } from '@test/helpers/files';
import { insertPlay } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

async function replaceThreePlaysWithFive() {
  const context = await createFilledLedger(3);
  const source = await createFilledLedger(5, 'Catan');
  const stateBefore = await getLedgerState(context);
  const result = await restoreFile(context, await exportBackup(source), 'replace');
  return { context, source, stateBefore, result };
}

test.each(['merge', 'replace'] as const)(
  'a %s on a fresh install brings back the records and the photos',
  async (mode) => {
    const source = await createFilledLedger(2);
    const context = await createTestContext();
    await restoreFile(context, await exportBackup(source), mode);
    expect(await getLedgerState(context)).toEqual(await getLedgerState(source));
  },
);

test('a replace reports the counts before and after', async () => {
  const { result } = await replaceThreePlaysWithFive();
  expect([result.countsBefore.plays, result.countsAfter.plays]).toEqual([3, 5]);
});

test('a replace deletes the photos of the replaced games', async () => {
  const { context, source } = await replaceThreePlaysWithFive();
  expect(await listFileNames(context, 'photos')).toEqual([source.game.photoPath]);
});

test('revisions are append-only again after a replace', async () => {
  const { context } = await replaceThreePlaysWithFive();
  const deletion = sql`DELETE FROM revision_participants`.execute(context.database);
  await expect(deletion).rejects.toThrow('append-only');
});

test('an undo gives back the earlier records and photos', async () => {
  const { context, stateBefore, result } = await replaceThreePlaysWithFive();
  await undoRestore(context, result.checkpoint);
  expect(await getLedgerState(context)).toEqual(stateBefore);
});

test('the checkpoint of an undo holds the plays recorded after the restore', async () => {
  const { context, source, result } = await replaceThreePlaysWithFive();
  await insertPlay(context, source.game, source.players);
  const undoResult = await undoRestore(context, result.checkpoint);
  await undoRestore(context, undoResult.checkpoint);
  expect((await getRecords(context)).plays).toHaveLength(6);
});

test('a stored photo with the same name and other content is not overwritten', async () => {
  const context = await createFilledLedger(1);
  const content = await exportBackup(context);
  const location = { directory: 'photos', name: context.game.photoPath! } as const;
  await context.files.writeBytes(location, Buffer.from('truncated'));
  const writeBase64 = jest.spyOn(context.files, 'writeBase64');

  await restoreFile(context, content, 'replace');

  const { photoPath } = (await getRecords(context)).games[0]!;
  const photo = await readFile(context, { directory: 'photos', name: photoPath! });
  expect(photo.toString()).toBe('photo of Azul');
  expect(photoPath).not.toBe(location.name);
  expect(writeBase64).not.toHaveBeenCalledWith(location, expect.anything());
});

test('a play recorded after the preview is kept by the merge', async () => {
  const context = await createFilledLedger(1);
  const { backup } = await previewFile(context, await exportBackup(await createFilledLedger(2)));
  await insertPlay(context, context.game, context.players);
  expect((await restoreBackup(context, backup, 'merge')).countsAfter.plays).toBe(4);
});

test('a restore can be retried from the same preview after a failure', async () => {
  const source = await createFilledLedger(2);
  const context = await createTestContext();
  const { backup } = await previewFile(context, await exportBackup(source));
  await sql`CREATE TRIGGER injected_failure BEFORE INSERT ON plays
    BEGIN SELECT RAISE(ABORT, 'disk is full'); END`.execute(context.database);
  await expect(restoreBackup(context, backup, 'merge')).rejects.toThrow('disk is full');
  await sql`DROP TRIGGER injected_failure`.execute(context.database);

  await restoreBackup(context, backup, 'merge');

  expect(await getLedgerState(context)).toEqual(await getLedgerState(source));
});

test('a merge past the photo limit is declined before anything is written', async () => {
  const context = await createFilledLedger(1);
  const { backup } = await previewFile(context, await exportBackup(await createFilledLedger(1)));
  backup.photos[0]!.byteCount = LIMITS.totalPhotoBytes;
  const error = await restoreBackup(context, backup, 'merge').catch((reason) => reason);
  expect(getUserMessage(error)).toContain('160 MB');
  expect(await listFileNames(context, 'checkpoints')).toEqual([]);
});

describe('checkpoint pruning', () => {
  async function mergeRepeatedly(
    context: Awaited<ReturnType<typeof createTestContext>>,
    count: number,
  ) {
    const source = await createTestContext();
    const names = [];
    for (let index = 0; index < count; index += 1) {
      context.setCurrentTime(context.getCurrentTime().getTime() + 60_000);
      names.push((await mergeLedger(context, source)).checkpoint.name);
    }
    return names;
  }

  test('keeps the five newest checkpoints of merges', async () => {
    const context = await createTestContext();
    const names = await mergeRepeatedly(context, 7);
    expect(await listFileNames(context, 'checkpoints')).toEqual(names.slice(2));
  });

  test('keeps the checkpoints of a replace and an undo', async () => {
    const { context, result } = await replaceThreePlaysWithFive();
    await undoRestore(context, result.checkpoint);
    await mergeRepeatedly(context, 6);
    const checkpoints = await listStoredBackups(context, 'checkpoints');
    const oldestKinds = checkpoints.slice(5).map(({ restoreKind }) => restoreKind);
    expect(oldestKinds).toEqual(['undo', 'replace']);
  });

  test('keeps the checkpoint that is being restored', async () => {
    const context = await createTestContext();
    const [oldestName] = await mergeRepeatedly(context, 5);
    const { backup } = await previewRestore(context, {
      directory: 'checkpoints',
      name: oldestName!,
    });
    await restoreBackup(context, backup, 'merge');
    expect(await listFileNames(context, 'checkpoints')).toContain(oldestName);
  });

  test('keeps the new checkpoint after the clock was set back', async () => {
    const context = await createTestContext();
    await mergeRepeatedly(context, 5);
    context.setCurrentTime('2020-01-01T00:00:00Z');
    const [name] = await mergeRepeatedly(context, 1);
    expect(await listFileNames(context, 'checkpoints')).toContain(name);
  });
});
