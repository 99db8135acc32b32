import { collectionStatusSchema } from '@/schemas/game';
import { findTonightGames, listUnplayedGames } from '@/services/statistics/owned-games';
import { insertGame, insertPlay, insertPlayers } from '@test/helpers/records';
import { createTestContext } from '@test/helpers/test-context';

async function searchGames(games, playerCount = 4, availableMinutes = 60) {
  const context = await createTestContext();
  for (const game of games) await insertGame(context, game);
  return findTonightGames(context, { playerCount, availableMinutes });
}

const getNames = ({ games }) => games.map(({ name }) => name);

test.each([
  [1, 60, 0],
  [2, 60, 1],
  [4, 60, 1],
  [5, 60, 0],
  [4, 59, 0],
])(
  '%i players in %i min match %i games of 2–4 players and 60 min',
  async (count, minutes, expected) => {
    expect((await searchGames([{}], count, minutes)).games).toHaveLength(expected);
  },
);

test('only owned games match', async () => {
  const games = collectionStatusSchema.options.map((name) => ({ name, collectionStatus: name }));
  expect(getNames(await searchGames(games))).toEqual(['owned']);
});

test('games of equal length are ordered by name without case or accents', async () => {
  const games = ['Zoo', 'éclair', 'Faun', 'azul'].map((name) => ({ name }));
  expect(getNames(await searchGames(games))).toEqual(['azul', 'éclair', 'Faun', 'Zoo']);
});

test('the nearest match is the shortest game for the player count', async () => {
  const games = [
    { name: 'Long', typicalMinutes: 120 },
    { name: 'Short', typicalMinutes: 70 },
    { name: 'Duel', typicalMinutes: 10, maxPlayers: 2 },
  ];
  expect((await searchGames(games)).nearestMatch).toEqual({
    gameName: 'Short',
    criteria: { playerCount: 4, availableMinutes: 70 },
  });
});

test('the nearest match changes the player count when no game takes it', async () => {
  const games = [{ name: 'Small' }, { name: 'Party', maxPlayers: 8, typicalMinutes: 20 }];
  expect((await searchGames(games, 12)).nearestMatch).toEqual({
    gameName: 'Party',
    criteria: { playerCount: 8, availableMinutes: 60 },
  });
});

test('there is no nearest match without an owned game', async () => {
  expect((await searchGames([{ collectionStatus: 'wishlist' }])).nearestMatch).toBeNull();
});

test('listUnplayedGames returns the owned games without a play', async () => {
  const context = await createTestContext();
  await insertPlay(context, await insertGame(context), await insertPlayers(context, 'Bo'));
  await insertGame(context, { name: 'Wish', collectionStatus: 'wishlist' });
  await insertGame(context, { name: 'Sealed' });
  expect(await listUnplayedGames(context)).toMatchObject([{ name: 'Sealed' }]);
});
