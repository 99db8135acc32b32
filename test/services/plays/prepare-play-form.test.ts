import { upsertGames } from '@/repositories/game-records';
import { upsertPlayers } from '@/repositories/player-records';
import { PLAY_DRAFT_SETTING } from '@/schemas/play-form';
import { deleteGame } from '@/services/games/game-commands';
import { deletePlayer } from '@/services/players/player-commands';
import { getPlaySuggestions } from '@/services/plays/get-play-suggestions';
import { getPlayDraft, prepareNewPlay } from '@/services/plays/prepare-play-form';
import { saveSetting } from '@/services/settings';
import { buildFormValues, createLedger } from '@test/helpers/plays';
import { insertGame, insertPlay } from '@test/helpers/records';

const getNicknames = (players) => players.map(({ nickname }) => nickname);

test('the recent group is still offered at 01:30 after a play at 23:30', async () => {
  const { context, game, ann, jo } = await createLedger();
  await insertPlay(context, game, [jo, ann], { playedAt: '2027-01-09T23:30:00+00:00' });
  context.setCurrentTime('2027-01-10T01:30:00Z');
  expect((await getPlaySuggestions(context)).groups.map(getNicknames)).toEqual([['Jo', 'Ann']]);
});

test('the same players in another seat order are one group', async () => {
  const { context, game, ann, bo } = await createLedger();
  await insertPlay(context, game, [ann, bo]);
  await insertPlay(context, game, [bo, ann]);
  expect((await getPlaySuggestions(context)).groups.map(getNicknames)).toEqual([['Bo', 'Ann']]);
});

test('played games come before unplayed ones, and archived games are not suggested', async () => {
  const { context, ann } = await createLedger({ name: 'Azul' });
  await insertPlay(context, await insertGame(context, { name: 'Root' }), [ann]);
  await insertPlay(
    context,
    await insertGame(context, { name: 'Risk', collectionStatus: 'archived' }),
    [ann],
  );
  expect((await getPlaySuggestions(context)).games.map(({ name }) => name)).toEqual([
    'Root',
    'Azul',
  ]);
});

test('a replay carries over the game, the active players and the location, but no scores', async () => {
  const { context, game, players, bo } = await createLedger();
  const { playId } = await insertPlay(context, game, players, { location: 'Club', notes: 'x' });
  await upsertPlayers(context.database, [{ ...bo, active: false }]);
  const values = await prepareNewPlay(context, { replayPlayId: playId });
  expect(values).toMatchObject({
    game,
    location: 'Club',
    notes: '',
    players: [{ nickname: 'Ann' }, { nickname: 'Jo' }],
  });
  expect(values.scoreTexts).toEqual({});
});

test('a resumed draft has current names and reports what was deleted', async () => {
  const { context, game, ann, bo } = await createLedger();
  await saveSetting(context, PLAY_DRAFT_SETTING, buildFormValues(game, [ann, bo], ['1', '2']));
  await deleteGame(context, game.id);
  await deletePlayer(context, ann.id);
  await upsertPlayers(context.database, [{ ...bo, nickname: 'Bob' }]);
  expect(await getPlayDraft(context)).toMatchObject({
    values: { game: null, players: [{ nickname: 'Bob' }], scoreTexts: { [bo.id]: '2' } },
    removedNames: ['Azul', 'Ann'],
  });
});

test.each([
  ['follows the edited mode of its game', 'highest', 'lowest'],
  ['keeps a mode that was chosen for the play', 'none', 'none'],
] as const)('a resumed draft %s', async (_, draftMode, expectedMode) => {
  const { context, game, players } = await createLedger({ resultMode: 'highest' });
  const draft = buildFormValues(game, players, [], { resultMode: draftMode });
  await saveSetting(context, PLAY_DRAFT_SETTING, draft);
  await upsertGames(context.database, [{ ...game, resultMode: 'lowest' }]);
  expect((await getPlayDraft(context)).values.resultMode).toBe(expectedMode);
});
