import { gameSchema } from '@/schemas/game';
import { NEW_GAME_VALUES, toGameFormValues } from '@/schemas/game-form';
import { createGame, deleteGame, updateGame } from '@/services/games/game-commands';
import { countGames, getGame } from '@/services/games/game-queries';
import {
  buildSnapshot,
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

test('a created game is stored as a valid record with sanitized text', async () => {
  const { id } = await createGame(context, { ...NEW_GAME_VALUES, name: ' Az\u0000ul\uFEFF ' });
  const game = gameSchema.parse(await getGame(context, id));
  expect(game).toMatchObject({ name: 'Azul', minPlayers: 2, maxPlayers: 4, typicalMinutes: 60 });
});

test('an edit advances updatedAt even if the clock was set back', async () => {
  const game = await insertGame(context);
  context.setCurrentTime('2020-01-01');
  await updateGame(context, game.id, { ...toGameFormValues(game), name: 'Azul Duel' });
  expect((await getGame(context, game.id)).updatedAt > game.updatedAt).toBe(true);
});

test('saving unchanged values keeps updatedAt', async () => {
  const game = await insertGame(context);
  context.setCurrentTime('2028-01-01');
  expect(await updateGame(context, game.id, toGameFormValues(game))).toEqual(game);
});

test('editing a deleted game does not recreate it', async () => {
  const game = await insertGame(context);
  await deleteGame(context, game.id);
  await expect(updateGame(context, game.id, toGameFormValues(game))).rejects.toThrow('not exist');
  expect(await countGames(context)).toBe(0);
});

test('a game whose only play is voided cannot be deleted', async () => {
  const game = await insertGame(context);
  const revision = await insertPlay(context, game, await insertPlayers(context, 'Ann'));
  await insertNextRevision(context, revision, { kind: 'void' });
  await expect(deleteGame(context, game.id)).rejects.toThrow('referenced by a revision');
});

test('a game named only by a superseded revision cannot be deleted', async () => {
  const game = await insertGame(context);
  const players = await insertPlayers(context, 'Ann');
  const revision = await insertPlay(context, game, players);
  const snapshot = buildSnapshot(await insertGame(context, { name: 'Brass' }), players);
  await insertNextRevision(context, revision, { kind: 'correct', snapshot });
  await expect(deleteGame(context, game.id)).rejects.toThrow('referenced by a revision');
});
