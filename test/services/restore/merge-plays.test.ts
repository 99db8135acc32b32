import { RESTATEMENT_REASON } from '@/lib/merge/merge-history';
import type { PlayRevision } from '@/schemas/play';
import {
  copyLedger,
  createFilledLedger,
  editAndSign,
  exportBackup,
  getRecords,
  mergeLedger,
  previewFile,
  restoreFile,
} from '@test/helpers/backups';
import { insertNextRevision } from '@test/helpers/records';
import { generateTestId } from '@test/helpers/test-context';

const MONDAY = '2027-01-11T10:00:00.000Z';
const TUESDAY = '2027-01-12T10:00:00.000Z';

/** Edits one play differently on two devices, then merges the second into the first. */
async function mergeEdits(localEdit: Partial<PlayRevision>, fileEdit: Partial<PlayRevision>) {
  const local = await createFilledLedger(1);
  const other = await copyLedger(local);
  await insertNextRevision(local, local.revisions[0]!, { reason: 'local', ...localEdit });
  await insertNextRevision(other, local.revisions[0]!, { reason: 'file', ...fileEdit });
  const { conflicts } = await previewFile(local, await exportBackup(other));
  await mergeLedger(local, other);
  return { conflicts, ...(await getRecords(local)) };
}

test('a later edit in the file is appended and becomes current', async () => {
  const { revisions, conflicts } = await mergeEdits(
    { kind: 'correct', recordedAt: MONDAY },
    { kind: 'correct', recordedAt: TUESDAY },
  );
  expect(revisions.map(({ seq, reason }) => [seq, reason])).toEqual([
    [1, null],
    [2, 'local'],
    [3, 'file'],
  ]);
  expect(conflicts).toMatchObject([{ type: 'history', hasDiverged: true, winner: 'file' }]);
});

test('an old correction does not revive a voided play', async () => {
  const { plays, revisions } = await mergeEdits(
    { kind: 'void', recordedAt: TUESDAY },
    { kind: 'correct', recordedAt: MONDAY },
  );
  expect(plays).toMatchObject([{ status: 'voided' }]);
  expect(revisions[3]).toMatchObject({
    kind: 'void',
    recordedAt: TUESDAY,
    reason: RESTATEMENT_REASON,
  });
});

test('a later local restore is restated as a correction', async () => {
  const { revisions, conflicts } = await mergeEdits(
    { kind: 'restore', recordedAt: TUESDAY },
    { kind: 'void', recordedAt: MONDAY },
  );
  expect(revisions.map(({ kind }) => kind)).toEqual(['create', 'restore', 'void', 'correct']);
  expect(conflicts).toMatchObject([{ winner: 'local' }]);
});

test('on equal recordedAt the edit in the file becomes current', async () => {
  const { revisions } = await mergeEdits(
    { kind: 'correct', recordedAt: MONDAY },
    { kind: 'void', recordedAt: MONDAY },
  );
  expect(revisions.at(-1)).toMatchObject({ seq: 3, reason: 'file' });
});

test('an older backup of this ledger changes no play', async () => {
  const local = await createFilledLedger(2);
  const olderContent = await exportBackup(local);
  await insertNextRevision(local, local.revisions[0]!, { kind: 'void', recordedAt: MONDAY });
  const recordsBefore = await getRecords(local);
  expect(await previewFile(local, olderContent)).toMatchObject({
    conflicts: [],
    hasMergeChanges: false,
  });
  await restoreFile(local, olderContent, 'merge');
  expect(await getRecords(local)).toEqual(recordsBefore);
});

test('for one revision id with different content, the local one stays', async () => {
  const local = await createFilledLedger(1);
  const content = editAndSign(await exportBackup(local), ({ payload }) => {
    payload.revisions[0].snapshot.notes = 'edited in the file';
  });
  expect((await previewFile(local, content)).conflicts).toMatchObject([{ type: 'revision' }]);
  await restoreFile(local, content, 'merge');
  expect((await getRecords(local)).revisions).toEqual(local.revisions);
});

test('a revision id that belongs to another local play is a conflict', async () => {
  const local = await createFilledLedger(1);
  const content = editAndSign(await exportBackup(local), ({ payload }) => {
    payload.plays[0].id = payload.revisions[0].playId = generateTestId();
  });
  expect((await previewFile(local, content)).conflicts).toMatchObject([{ type: 'revision' }]);
  expect((await restoreFile(local, content, 'merge')).countsAfter.plays).toBe(1);
});

test('the preview counts what a merge adds and what a replace removes', async () => {
  const content = await exportBackup(await createFilledLedger(5));
  expect(await previewFile(await createFilledLedger(3), content)).toMatchObject({
    addedCounts: { games: 1, players: 2, plays: 5 },
    removedCounts: { games: 1, players: 2, plays: 3 },
  });
});
