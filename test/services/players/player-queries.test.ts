import { upsertPlayers } from '@/repositories/player-records';
import type { CatalogQuery } from '@/schemas/catalog';
import { listPlayers } from '@/services/players/player-queries';
import {
  buildPlayer,
  insertGame,
  insertNextRevision,
  insertPlay,
  insertPlayers,
} from '@test/helpers/records';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
  const game = await insertGame(context);
  const [zoe, eva] = await insertPlayers(context, 'Zoë', 'Éva', 'bo_');
  await upsertPlayers(context.database, [buildPlayer('Ann', { active: false })]);
  await insertPlay(context, game, [zoe], { playedAt: '2027-01-01T20:00:00+00:00' });
  await insertPlay(context, game, [zoe], { playedAt: '2027-01-02T23:30:00-08:00' });
  await insertPlay(context, game, [eva], { playedAt: '2027-01-05T20:00:00+00:00' });
  await insertNextRevision(context, await insertPlay(context, game, [zoe]), { kind: 'void' });
});

async function listNicknames(query: CatalogQuery) {
  return (await listPlayers(context, query)).map(({ nickname }) => nickname);
}

test.each([
  ['name', ['bo_', 'Éva', 'Zoë', 'Ann']],
  ['lastPlayed', ['Éva', 'Zoë', 'bo_', 'Ann']],
  ['playCount', ['Zoë', 'Éva', 'bo_', 'Ann']],
] as const)('sorts by %s, with inactive players last', async (sort, expectedNicknames) => {
  expect(await listNicknames({ sort })).toEqual(expectedNicknames);
});

test.each([
  ['ZOE', ['Zoë']],
  ['_', ['bo_']],
  ['%', []],
])('the search %s finds %j', async (search, expectedNicknames) => {
  expect(await listNicknames({ search })).toEqual(expectedNicknames);
});

test('counts active plays, and gives the wall-clock day of the last one', async () => {
  const players = await listPlayers(context, { search: 'zoe' });
  expect(players).toMatchObject([{ playCount: 2, lastPlayedOn: '2027-01-02' }]);
});
