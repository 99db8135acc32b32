import {
  ANN,
  ANONYMOUS,
  BO,
  buildBgStatsFile,
  buildBgStatsGame,
  buildBgStatsPlay,
  buildCollectionFile,
  buildScores,
  getFindings,
  JO,
  planFile,
} from '@test/helpers/import-files';
import { buildGame, buildPlayer, buildSnapshot } from '@test/helpers/records';

const getNicknames = (plan) => plan.changes.players.map(({ nickname }) => nickname);
const getSnapshot = (plan) => plan.changes.revisions[0].snapshot;

describe('players', () => {
  it('have their uuid in lower case and a trimmed name', async () => {
    const players = [{ ...ANN, uuid: ANN.uuid.toUpperCase(), name: ' Ann ' }, BO];
    const { changes } = await planFile(buildBgStatsFile({ players }));
    expect(changes.players[0]).toMatchObject({ id: ANN.uuid, nickname: 'Ann', active: true });
  });

  it('without a uuid get an id that depends only on the name', async () => {
    const planPlayers = (...names) =>
      planFile(
        buildBgStatsFile({ players: names.map((name, index) => ({ id: index + 1, name })) }),
      );
    const [ann, bo] = (await planPlayers('Ann', 'Bo')).changes.players;
    const { changes } = await planPlayers('BO', 'Ann');
    expect(changes.players.map(({ id }) => id)).toEqual([bo.id, ann.id]);
  });

  it('in none of the new plays are left out and counted', async () => {
    const plan = await planFile(buildBgStatsFile());
    expect(getNicknames(plan)).toEqual(['Ann', 'Bo']);
    expect(getFindings(plan, 'playerOmitted')).toMatchObject([{ subject: 'Jo' }]);
  });

  it.each([BO.uuid, undefined])('of one name stay two players (uuid %s)', async (uuid) => {
    const players = [
      { ...ANN, uuid: uuid && ANN.uuid, name: 'Éva' },
      { ...BO, uuid, name: 'éva ' },
    ];
    const plan = await planFile(buildBgStatsFile({ players }));
    expect(getNicknames(plan)).toEqual(['Éva', 'éva (2)']);
    expect(getSnapshot(plan).participants[1].nicknameAtPlay).toBe('éva (2)');
    expect(getFindings(plan, 'playerRenamed')).toHaveLength(1);
  });

  it("never get a suffix that is another player's own name", async () => {
    const players = [{ ...ANN, name: 'Bo' }, BO, { ...JO, name: 'Bo (2)' }];
    const playerScores = buildScores(['3', true], ['2', false], ['1', false]);
    const plan = await planFile(
      buildBgStatsFile({ players, plays: [buildBgStatsPlay({ playerScores })] }),
    );
    expect(getNicknames(plan)).toEqual(['Bo', 'Bo (3)', 'Bo (2)']);
  });

  it('match a ledger player whose name is unique on both sides', async () => {
    const bo = buildPlayer('BO', { active: false });
    const plan = await planFile(buildBgStatsFile(), { players: [bo] });
    expect(getNicknames(plan)).toEqual(['Ann']);
    expect(getSnapshot(plan).participants[1].playerId).toBe(bo.id);
    expect(getFindings(plan, 'playerMatched')).toMatchObject([{ subject: 'Bo' }]);
  });

  it('do not match a name that the file has twice', async () => {
    const text = buildBgStatsFile({ players: [{ ...ANN, name: 'Bo' }, BO] });
    const plan = await planFile(text, { players: [buildPlayer('Bo')] });
    expect(getNicknames(plan)).toEqual(['Bo (2)', 'Bo (3)']);
  });

  it('do not match a name that the ledger has twice', async () => {
    const players = [buildPlayer('Bo'), buildPlayer('Bo', { active: false })];
    expect(getNicknames(await planFile(buildBgStatsFile(), { players }))).toEqual([
      'Ann',
      'Bo (2)',
    ]);
  });

  it('do not match a ledger player who is another player of the file', async () => {
    const renamedAnn = buildPlayer('Bo', { id: ANN.uuid });
    const plan = await planFile(buildBgStatsFile(), { players: [renamedAnn] });
    const playerIds = getSnapshot(plan).participants.map(({ playerId }) => playerId);
    expect(playerIds).toEqual([ANN.uuid, BO.uuid]);
  });

  it('named like a guest are not that guest', async () => {
    const playerScores = [{ playerRefId: ANONYMOUS.id }, { playerRefId: ANN.id }];
    const createFile = (name) =>
      buildBgStatsFile({
        players: [{ ...ANN, uuid: undefined, name }, ANONYMOUS],
        plays: [buildBgStatsPlay({ playerScores })],
      });
    const { changes } = await planFile(createFile('Ann'));
    const plan = await planFile(createFile('Guest 1'), changes);
    expect(plan.changes.players).toMatchObject([{ nickname: 'Guest 1', active: true }]);
  });
});

describe('games', () => {
  it('match a ledger game whose name is unique on both sides, and leave it as it is', async () => {
    const azul = buildGame({ name: 'AZUL', resultMode: 'lowest' });
    const plan = await planFile(buildBgStatsFile(), { games: [azul] });
    expect(plan.changes.games).toEqual([]);
    expect(plan.counts.games).toEqual({ added: 0, existing: 1 });
    expect(getSnapshot(plan)).toMatchObject({ gameId: azul.id, resultMode: 'highest' });
  });

  it('with different BoardGameGeek ids and one name stay two games', async () => {
    const text = buildCollectionFile([{ objectid: 1 }, { objectid: 2 }]);
    expect((await planFile(text, { games: [buildGame()] })).counts.games.added).toBe(2);
  });
});

it('recognizes a game and a player that were matched by name and renamed since', async () => {
  const [azul, bo] = [buildGame(), buildPlayer('Bo')];
  const plays = [buildBgStatsPlay()];
  const { changes } = await planFile(buildBgStatsFile({ plays }), { games: [azul], players: [bo] });

  const plan = await planFile(buildBgStatsFile({ plays: [...plays, buildBgStatsPlay()] }), {
    ...changes,
    games: [{ ...azul, name: 'Azul Mini' }],
    players: [...changes.players, { ...bo, nickname: 'Bob' }],
  });

  expect(plan.changes).toMatchObject({ games: [], players: [] });
  expect(getSnapshot(plan).gameId).toBe(azul.id);
  expect(getSnapshot(plan).participants[1]).toMatchObject({
    playerId: bo.id,
    nicknameAtPlay: 'Bob',
  });
});

describe('the assumed mode of a game from a collection', () => {
  const coopFile = buildBgStatsFile({ games: [buildBgStatsGame({ cooperative: true })] });
  const importCollection = async () =>
    (await planFile(buildCollectionFile([{ comment: 'Sleeved' }]))).changes.games[0];

  it('is set by a later BG Stats import', async () => {
    const game = await importCollection();
    const plan = await planFile(coopFile, { games: [game] });
    expect(plan.changes.games).toEqual([
      { ...game, resultMode: 'coop', notes: 'Sleeved', updatedAt: expect.any(String) },
    ]);
    expect(getFindings(plan, 'gameModeSet')).toHaveLength(1);
  });

  it('stays once the game was edited', async () => {
    const game = { ...(await importCollection()), updatedAt: '2027-01-01T00:00:00.000Z' };
    expect((await planFile(coopFile, { games: [game] })).changes.games).toEqual([]);
  });

  it('stays once the game has a play', async () => {
    const game = await importCollection();
    const revisions = [
      { playId: 'other', seq: 1, snapshot: buildSnapshot(game, [buildPlayer('Zoe')]) },
    ];
    expect((await planFile(coopFile, { games: [game], revisions })).changes.games).toEqual([]);
  });
});
