import { upsertGames } from '@/repositories/game-records';
import { getPlayPage, PLAY_PAGE_SIZE } from '@/services/plays/list-plays';
import { voidPlay } from '@/services/plays/revise-play';
import { createLedger } from '@test/helpers/plays';
import { insertPlay } from '@test/helpers/records';

async function listPlayIds(context, filter) {
  const playIds = [];
  let cursor = null;
  do {
    const page = await getPlayPage(context, filter, cursor);
    playIds.push(...page.plays.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return playIds;
}

test('pages return each play once when all share a timestamp', async () => {
  const { context, game, ann } = await createLedger();
  const expectedIds = [];
  for (let index = 0; index < PLAY_PAGE_SIZE * 2 + 1; index += 1) {
    expectedIds.unshift((await insertPlay(context, game, [ann])).playId);
  }
  for (const filter of [{}, { playerId: ann.id }, { gameId: game.id }]) {
    expect(await listPlayIds(context, filter)).toEqual(expectedIds);
  }
});

test('plays are ordered by instant, not by wall-clock time', async () => {
  const { context, game, ann } = await createLedger();
  const later = await insertPlay(context, game, [ann], { playedAt: '2027-01-09T20:00:00-08:00' });
  const earlier = await insertPlay(context, game, [ann], { playedAt: '2027-01-10T10:00:00+13:00' });
  expect(await listPlayIds(context, {})).toEqual([later.playId, earlier.playId]);
});

test('a player filter includes a voided play only on request', async () => {
  const { context, game, ann, bo } = await createLedger();
  await insertPlay(context, game, [bo]);
  const { playId } = await insertPlay(context, game, [ann]);
  await voidPlay(context, playId, 'duplicate');
  expect(await listPlayIds(context, { playerId: ann.id })).toEqual([]);
  expect(await listPlayIds(context, { playerId: ann.id, includesVoided: true })).toEqual([playId]);
});

test('a player filter with voided plays pages through both kinds in order', async () => {
  const { context, game, ann, bo } = await createLedger();
  const expectedIds = [];
  for (let index = 0; index < PLAY_PAGE_SIZE * 3; index += 1) {
    const player = index % 4 === 0 ? bo : ann;
    const { playId } = await insertPlay(context, game, [player]);
    if (index % 3 === 0) await voidPlay(context, playId, 'duplicate');
    if (player === ann) expectedIds.unshift(playId);
  }
  const filter = { playerId: ann.id, includesVoided: true };
  expect(await listPlayIds(context, filter)).toEqual(expectedIds);
});

test('a player’s month totals include the first and last minute in any zone', async () => {
  const { context, game, ann, bo } = await createLedger();
  for (const playedAt of ['2026-12-01T00:00:00+14:00', '2026-12-31T23:59:00-12:00']) {
    await insertPlay(context, game, [ann], { playedAt, durationMinutes: 30 });
    await insertPlay(context, game, [bo], { playedAt });
  }
  const { monthTotals } = await getPlayPage(context, { playerId: ann.id });
  expect(monthTotals).toEqual([{ month: '2026-12', playCount: 2, totalMinutes: 60 }]);
});

test.each([
  ['flugel', 2],
  ['%', 1],
  ['_', 0],
  ['BO flügel', 1],
  ['kitchen', 1],
])('the search "%s" finds %d plays', async (searchText, expectedCount) => {
  const { context, game, ann, bo } = await createLedger({ name: 'Flügelschlag' });
  await insertPlay(context, game, [ann], { notes: '100% luck' });
  await insertPlay(context, game, [bo], { location: 'Kitchen' });
  expect(await listPlayIds(context, { searchText })).toHaveLength(expectedCount);
});

test('a search finds a renamed game by its current name', async () => {
  const { context, game, ann } = await createLedger({ name: 'Flügelschlag' });
  const { playId } = await insertPlay(context, game, [ann]);
  await upsertGames(context.database, [{ ...game, name: 'Wingspan' }]);
  expect(await listPlayIds(context, { searchText: 'wing' })).toEqual([playId]);
});

test('month totals leave out voided plays', async () => {
  const { context, game, ann } = await createLedger();
  await insertPlay(context, game, [ann], { durationMinutes: 30 });
  await voidPlay(context, (await insertPlay(context, game, [ann])).playId, 'duplicate');
  const { monthTotals } = await getPlayPage(context, { includesVoided: true });
  expect(monthTotals).toEqual([{ month: '2027-01', playCount: 1, totalMinutes: 30 }]);
});
