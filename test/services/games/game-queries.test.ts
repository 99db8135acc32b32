import { upsertGames } from '@/repositories/game-records';
import type { GameQuery } from '@/schemas/catalog';
import { GAME_PAGE_SIZE, listGames } from '@/services/games/game-queries';
import {
  buildGame,
  insertGame,
  insertNextRevision,
  insertPlay,
  insertPlayers,
} from '@test/helpers/records';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function listNames(query?: GameQuery) {
  return (await listGames(context, query)).games.map(({ name }) => name);
}

describe('search', () => {
  beforeEach(async () => {
    for (const name of ['Flügelschlag', '100% Orange', 'hack_it', 'Ticket to Ride', "King's"]) {
      await insertGame(context, { name });
    }
  });

  test.each([
    ['flugel', ['Flügelschlag']],
    ['FLÜGEL', ['Flügelschlag']],
    ['%', ['100% Orange']],
    ['_', ['hack_it']],
    [' ride  ticket ', ['Ticket to Ride']],
    ['king’s', ["King's"]],
    ["' OR 1=1 --", []],
  ])('%s finds %j', async (search, expectedNames) => {
    expect(await listNames({ search })).toEqual(expectedNames);
  });

  test('a pasted text of thousands of words finds nothing', async () => {
    expect(await listNames({ search: 'word '.repeat(5000) })).toEqual([]);
  });
});

describe('sorting', () => {
  beforeEach(async () => {
    const players = await insertPlayers(context, 'Ann');
    await insertGame(context, { name: 'azul' });
    const frequentGame = await insertGame(context, { name: 'Zoo Vadis' });
    const recentGame = await insertGame(context, { name: 'Évora' });
    await insertPlay(context, frequentGame, players, { playedAt: '2027-01-01T20:00:00+00:00' });
    await insertPlay(context, frequentGame, players, { playedAt: '2027-01-02T20:00:00+00:00' });
    await insertPlay(context, recentGame, players, { playedAt: '2027-01-05T20:00:00+00:00' });
    await insertGame(context, { name: 'Acquire', collectionStatus: 'archived' });
  });

  test.each([
    ['name', ['azul', 'Évora', 'Zoo Vadis', 'Acquire']],
    ['lastPlayed', ['Évora', 'Zoo Vadis', 'azul', 'Acquire']],
    ['playCount', ['Zoo Vadis', 'Évora', 'azul', 'Acquire']],
  ] as const)('by %s, with archived games last', async (sort, expectedNames) => {
    expect(await listNames({ sort })).toEqual(expectedNames);
  });
});

test('filters by collection status', async () => {
  await insertGame(context, { name: 'Azul' });
  await insertGame(context, { name: 'Brass', collectionStatus: 'wishlist' });
  expect(await listNames({ status: 'wishlist' })).toEqual(['Brass']);
});

test('a voided play counts neither as a play nor as the last play', async () => {
  const game = await insertGame(context);
  const players = await insertPlayers(context, 'Ann');
  await insertPlay(context, game, players, { playedAt: '2027-01-02T23:30:00-08:00' });
  await insertNextRevision(context, await insertPlay(context, game, players), { kind: 'void' });
  const { games } = await listGames(context);
  expect(games).toMatchObject([{ playCount: 1, lastPlayedOn: '2027-01-02' }]);
});

test('pages hold each game once, also when all names are equal', async () => {
  const games = Array.from({ length: GAME_PAGE_SIZE + 1 }, () => buildGame());
  await upsertGames(context.database, games);
  const firstPage = await listGames(context);
  const lastPage = await listGames(context, {}, firstPage.nextOffset!);
  expect([...firstPage.games, ...lastPage.games]).toMatchObject(games);
  expect(lastPage.nextOffset).toBeNull();
});
