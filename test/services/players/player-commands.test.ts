import { NEW_PLAYER_VALUES } from '@/schemas/player-form';
import { createPlayer, deletePlayer, updatePlayer } from '@/services/players/player-commands';
import { listPlayers } from '@/services/players/player-queries';
import { buildSnapshot, insertGame, insertNextRevision, insertPlay } from '@test/helpers/records';
import { createTestContext, type TestContext } from '@test/helpers/test-context';

const NICKNAME_CONFLICT = { fieldName: 'nickname' };

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

function addPlayer(nickname: string, active = true) {
  return createPlayer(context, { ...NEW_PLAYER_VALUES, nickname, active });
}

test.each(['éva', ' ÉVA ', 'E\u0301va'])('%j conflicts with Éva', async (nickname) => {
  await addPlayer('Éva');
  await expect(addPlayer(nickname)).rejects.toMatchObject(NICKNAME_CONFLICT);
});

test('nicknames that differ in an accent do not conflict', async () => {
  await addPlayer('Éva');
  await addPlayer('Eva');
  expect(await listPlayers(context)).toHaveLength(2);
});

test('of two concurrent saves of one nickname, the second reports the conflict', async () => {
  const results = await Promise.allSettled([addPlayer('Bo'), addPlayer('Bo')]);
  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: NICKNAME_CONFLICT }]);
});

test('a nickname has at most 40 code points', async () => {
  await addPlayer('🎲'.repeat(40));
  await expect(addPlayer('🎲'.repeat(41))).rejects.toThrow('40 characters');
});

test('a player can change the case of their own nickname', async () => {
  const player = await addPlayer('bo');
  await updatePlayer(context, player.id, { ...player, nickname: 'Bo' });
  expect(await listPlayers(context)).toMatchObject([{ nickname: 'Bo' }]);
});

test('deactivating a player frees the nickname', async () => {
  const player = await addPlayer('Bo');
  await updatePlayer(context, player.id, { ...player, active: false });
  await addPlayer('Bo');
  expect(await listPlayers(context)).toMatchObject([{ active: true }, { active: false }]);
});

test('reactivating a player checks the nickname again', async () => {
  const player = await addPlayer('Bo', false);
  await addPlayer('BO');
  const reactivation = updatePlayer(context, player.id, { ...player, active: true });
  await expect(reactivation).rejects.toMatchObject(NICKNAME_CONFLICT);
});

test('a player without plays can be deleted', async () => {
  await deletePlayer(context, (await addPlayer('Bo')).id);
  expect(await listPlayers(context)).toEqual([]);
});

test('a player named only by a superseded revision cannot be deleted', async () => {
  const game = await insertGame(context);
  const [ann, bo] = [await addPlayer('Ann'), await addPlayer('Bo')];
  const revision = await insertPlay(context, game, [ann, bo]);
  const snapshot = buildSnapshot(game, [ann]);
  await insertNextRevision(context, revision, { kind: 'correct', snapshot });
  await expect(deletePlayer(context, bo.id)).rejects.toThrow('referenced by a revision');
});
