import { getSummary } from '@/services/statistics/get-summary';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

async function createSinglePlayerLedger() {
  const context = await createTestContext();
  return { context, game: await insertGame(context), players: await insertPlayers(context, 'Bo') };
}

async function countPlaysInLastWeek(now: string, playedAt: string) {
  const { context, game, players } = await createSinglePlayerLedger();
  context.setCurrentTime(now);
  await insertPlay(context, game, players, { playedAt });
  return (await getSummary(context, '7')).playCount;
}

test('a play exactly at the start of the window counts', async () => {
  expect(await countPlaysInLastWeek('2027-01-10T19:15:00Z', '2027-01-03T20:15:00+01:00')).toBe(1);
});

test('a play one second before the window does not count', async () => {
  expect(await countPlaysInLastWeek('2027-01-10T19:15:00Z', '2027-01-03T20:14:59+01:00')).toBe(0);
});

test('the window is 168 hours when daylight saving starts inside it', async () => {
  const now = '2027-03-30T20:00:00+02:00';
  expect(await countPlaysInLastWeek(now, '2027-03-23T19:00:00+01:00')).toBe(1);
  expect(await countPlaysInLastWeek(now, '2027-03-23T18:59:59+01:00')).toBe(0);
});

test('the window is 168 hours when daylight saving ends inside it', async () => {
  const now = '2027-11-02T20:00:00+01:00';
  expect(await countPlaysInLastWeek(now, '2027-10-26T21:00:00+02:00')).toBe(1);
  expect(await countPlaysInLastWeek(now, '2027-10-26T20:59:59+02:00')).toBe(0);
});

test('a renamed game is one group under its most recent snapshot name', async () => {
  const { context, game, players } = await createSinglePlayerLedger();
  await insertPlay(context, { ...game, name: 'New' }, players);
  await insertPlay(context, game, players, { playedAt: '2027-01-09T18:00:00+00:00' });
  expect((await getSummary(context, '7')).games).toMatchObject([{ name: 'New', playCount: 2 }]);
});

test('a renamed player is one group under the most recent snapshot name', async () => {
  const { context, game, players } = await createSinglePlayerLedger();
  await insertPlay(context, game, [{ ...players[0], nickname: 'Bob' }]);
  await insertPlay(context, game, players, { playedAt: '2027-01-09T18:00:00+00:00' });
  expect((await getSummary(context, '7')).players).toMatchObject([
    { nickname: 'Bob', winCount: 2 },
  ]);
});

test('a cooperative win counts as a win of each player', async () => {
  const { context, game, players } = await createSinglePlayerLedger();
  await insertPlay(context, game, players, { resultMode: 'coop', coopOutcome: 'won' });
  await insertPlay(context, game, players, { resultMode: 'coop', coopOutcome: 'lost' });
  expect((await getSummary(context, 'all')).players).toMatchObject([{ playCount: 2, winCount: 1 }]);
});
