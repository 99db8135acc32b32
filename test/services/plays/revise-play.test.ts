import { upsertGames } from '@/repositories/game-records';
import { upsertPlayers } from '@/repositories/player-records';
import { getPlayHistory } from '@/services/plays/get-play-history';
import { recordPlay } from '@/services/plays/record-play';
import { correctPlay, restorePlay, voidPlay } from '@/services/plays/revise-play';
import { createLedger, toInput } from '@test/helpers/plays';
import { buildSnapshot } from '@test/helpers/records';

async function createRecordedPlay() {
  const ledger = await createLedger();
  const snapshot = buildSnapshot(ledger.game, [ledger.ann, ledger.bo]);
  const playId = await recordPlay(ledger.context, toInput(snapshot));
  return { ...ledger, snapshot, playId, getHistory: () => getPlayHistory(ledger.context, playId) };
}

test('a correction appends a revision and leaves the first one unchanged', async () => {
  const { context, snapshot, playId, getHistory } = await createRecordedPlay();
  await correctPlay(context, playId, toInput(snapshot, { durationMinutes: 75 }), 'typo');
  expect((await getHistory()).revisions).toMatchObject([
    { seq: 1, kind: 'create', reason: null, snapshot },
    { seq: 2, kind: 'correct', reason: 'typo', snapshot: { durationMinutes: 75 } },
  ]);
});

test('a correction keeps the recorded names, also of an archived game and an inactive player', async () => {
  const { context, game, bo, snapshot, playId, getHistory } = await createRecordedPlay();
  await upsertGames(context.database, [{ ...game, name: 'Azul 2', collectionStatus: 'archived' }]);
  await upsertPlayers(context.database, [{ ...bo, nickname: 'Bob', active: false }]);
  await correctPlay(context, playId, toInput(snapshot, { notes: 'x' }), 'notes');
  expect((await getHistory()).snapshot).toEqual({ ...snapshot, notes: 'x' });
});

test('a correction that changes nothing is refused', async () => {
  const { context, snapshot, playId } = await createRecordedPlay();
  await expect(correctPlay(context, playId, toInput(snapshot), 'x')).rejects.toThrow(
    'equals its latest snapshot',
  );
});

test('a voided play cannot be corrected or voided', async () => {
  const { context, snapshot, playId } = await createRecordedPlay();
  await voidPlay(context, playId, 'duplicate');
  await expect(
    correctPlay(context, playId, toInput(snapshot, { notes: 'x' }), 'x'),
  ).rejects.toThrow('status voided');
  await expect(voidPlay(context, playId, 'again')).rejects.toThrow('status voided');
});

test('an active play cannot be restored', async () => {
  const { context, playId } = await createRecordedPlay();
  await expect(restorePlay(context, playId)).rejects.toThrow('status active');
});

test('voiding requires a reason', async () => {
  const { context, playId } = await createRecordedPlay();
  await expect(voidPlay(context, playId, ' ')).rejects.toThrow('Give a short reason');
});

test('void and restore copy the previous snapshot', async () => {
  const { context, snapshot, playId, getHistory } = await createRecordedPlay();
  await voidPlay(context, playId, 'duplicate');
  await restorePlay(context, playId);
  expect((await getHistory()).revisions.slice(1)).toMatchObject([
    { kind: 'void', snapshot },
    { kind: 'restore', reason: null, snapshot },
  ]);
});

test('recordedAt increases even if the clock was set back', async () => {
  const { context, playId, getHistory } = await createRecordedPlay();
  context.setCurrentTime('2020-01-01T00:00:00Z');
  await voidPlay(context, playId, 'duplicate');
  expect((await getHistory()).latestRevision.recordedAt).toBe('2027-01-10T19:15:00.001Z');
});

test('a play whose winner is not a best scorer is refused', async () => {
  const { context, snapshot } = await createRecordedPlay();
  const participants = snapshot.participants.map((participant) => ({
    ...participant,
    isWinner: true,
  }));
  await expect(recordPlay(context, toInput(snapshot, { participants }))).rejects.toThrow(
    'contradicts resultMode',
  );
});
