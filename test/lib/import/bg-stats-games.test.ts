import {
  buildBgStatsFile,
  buildBgStatsGame,
  buildBgStatsPlay,
  buildCollectionFile,
  getFindings,
  planFile,
} from '@test/helpers/import-files';

function planGames(games, plays = []) {
  return planFile(
    buildBgStatsFile({ games: games.map(buildBgStatsGame), plays: plays.map(buildBgStatsPlay) }),
  );
}

async function convertGame(game, plays = []) {
  return (await planGames([game], plays)).changes.games[0];
}

describe('ids', () => {
  const uuid = 'BBBBBBBB-0000-4000-8000-000000000001';

  it('derives the same fixed id from bggId and from the objectid of a collection', async () => {
    const collectionPlan = await planFile(buildCollectionFile([{ objectid: 13 }]));
    expect((await convertGame({ bggId: 13 })).id).toBe('ceb58fc5-abb9-5180-b725-6d54827a43eb');
    expect(collectionPlan.changes.games[0].id).toBe('ceb58fc5-abb9-5180-b725-6d54827a43eb');
  });

  it('uses the uuid of a game whose bggId is 0', async () => {
    expect((await convertGame({ bggId: 0, uuid })).id).toBe(uuid.toLowerCase());
  });

  it('uses the uuids where a bggId is repeated under another name', async () => {
    const games = [buildBgStatsGame(), buildBgStatsGame({ id: 2, name: 'Azul for two' })];
    const { changes } = await planGames(games);
    expect(changes.games.map(({ id }) => id)).toEqual(games.map((game) => game.uuid));
  });

  it('makes one game, with all plays, of entries with one bggId and one name', async () => {
    const plan = await planGames([{ copies: [] }, { id: 2, name: 'AZUL' }], [{}, { gameRefId: 2 }]);
    const { games, revisions } = plan.changes;
    expect(games).toMatchObject([{ name: 'Azul', collectionStatus: 'owned' }]);
    expect(revisions.map(({ snapshot }) => snapshot.gameId)).toEqual([games[0].id, games[0].id]);
    expect(getFindings(plan, 'gameCopiesMerged')).toHaveLength(1);
  });
});

it.each([
  [{ cooperative: true, noPoints: true }, 'coop'],
  [{ noPoints: true, highestWins: true }, 'none'],
  [{ highestWins: true }, 'highest'],
  [{ highestWins: false }, 'lowest'],
  [{ highestWins: 0 }, 'lowest'],
  [{ cooperative: '1' }, 'coop'],
  [{ highestWins: 'False' }, 'lowest'],
  [{ highestWins: undefined }, 'highest'],
])('reads the default scoring %j as %s', async (flags, expectedMode) => {
  expect((await convertGame(flags)).resultMode).toBe(expectedMode);
});

describe('collection status', () => {
  it.each([
    [[{ statusPrevOwned: true }, { statusOwned: 1 }], 'owned'],
    [[{ statusWishlist: true }, { statusOwned: 0, statusPrevOwned: 1 }], 'previously_owned'],
    [[{ statusWishlist: true }], 'wishlist'],
    [[{ statusPreordered: true }], 'wishlist'],
    [[{ statusWantToBuy: true }], 'wishlist'],
    [[{ statusWantToPlay: true }], 'wishlist'],
    [[{ statusWantInTrade: true }], 'wishlist'],
    [[{ statusOwned: false, wishlistStatus: 3, statusForTrade: true }], 'archived'],
    [[], 'archived'],
  ])('copies %j give %s', async (copies, expectedStatus) => {
    expect((await convertGame({ copies })).collectionStatus).toBe(expectedStatus);
  });

  it('is borrowed for a game that has plays and no copy', async () => {
    expect((await convertGame({ copies: [] }, [{}])).collectionStatus).toBe('borrowed');
  });
});

describe('expansions', () => {
  const pureExpansion = { isBaseGame: 0, isExpansion: 1 };

  it('leaves out and counts a pure expansion', async () => {
    const plan = await planGames([pureExpansion]);
    expect(plan.changes.games).toEqual([]);
    expect(getFindings(plan, 'expansionOmitted')).toMatchObject([{ subject: 'Azul' }]);
  });

  it('archives an owned pure expansion that has plays of its own', async () => {
    const plan = await planGames([pureExpansion], [{}]);
    expect(plan.changes.games).toMatchObject([{ collectionStatus: 'archived' }]);
    expect(getFindings(plan, 'expansionArchived')).toHaveLength(1);
  });

  it('treats a game that is both base game and expansion as a base game', async () => {
    expect((await convertGame({ isBaseGame: 1, isExpansion: 1 })).collectionStatus).toBe('owned');
  });
});

describe('typical minutes', () => {
  const untimed = { minPlayTime: 0, maxPlayTime: 0 };
  const timePlays = (...durations) => durations.map((durationMin) => ({ durationMin }));

  it.each([
    [{ minPlayTime: 30, maxPlayTime: 45 }, [], 45],
    [{ minPlayTime: 30, maxPlayTime: 0 }, [], 30],
    [{ maxPlayTime: 6000 }, [], 1440],
    [untimed, timePlays(100, 0, 20, 0, 35), 35],
    [untimed, timePlays(20, 35), 28],
    [untimed, timePlays(0), 60],
  ])('%j with plays %j gives %d', async (game, plays, expectedMinutes) => {
    expect((await convertGame(game, plays)).typicalMinutes).toBe(expectedMinutes);
  });
});

describe('player range', () => {
  it.each([
    [2, 100, [], [2, 20]],
    [30, 100, [], [20, 20]],
    [0, 0, [], [2, 4]],
    [0, 0, [5, 3], [3, 5]],
    [0, 1, [], [1, 1]],
    [6, 0, [], [6, 6]],
    [1, 0, [3], [1, 3]],
    [0, 2, [4], [2, 2]],
    [4, 2, [], [4, 4]],
  ])(
    '%d to %d with plays of %j gives %j',
    async (minPlayerCount, maxPlayerCount, counts, expectedRange) => {
      const plays = counts.map((count) => ({ playerScores: Array(count).fill({}) }));
      const game = await convertGame({ minPlayerCount, maxPlayerCount }, plays);
      expect([game.minPlayers, game.maxPlayers]).toEqual(expectedRange);
    },
  );
});

describe('notes', () => {
  it('name each value that the file did not give, and the preview lists it', async () => {
    const plan = await planGames([{ maxPlayerCount: 0, minPlayTime: 0, maxPlayTime: 0 }]);
    expect(plan.changes.games[0].notes).toBe(
      'Maximum players was not in the imported file.\nTypical time was not in the imported file.',
    );
    expect(getFindings(plan, 'playerRangeAssumed')).toMatchObject([{ detail: '2 to 4 players' }]);
    expect(getFindings(plan, 'minutesAssumed')).toMatchObject([{ detail: '60 min' }]);
  });

  it('hold the notes of the game and the comments of its copies', async () => {
    const game = await convertGame({
      metaData: '{"GameNotes":"House rule"}',
      copies: [{ metaData: '{"PublicComment":"Sleeved","PrivateComment":"A gift"}' }],
    });
    expect(game.notes).toBe('House rule\n\nSleeved\n\nA gift');
  });

  it('are empty if metaData is invalid JSON', async () => {
    const game = await convertGame({ metaData: '{"GameNotes":"House ru' });
    expect(game).toMatchObject({ name: 'Azul', notes: '' });
  });
});

it('names a game without a name as unusable', async () => {
  const plan = await planGames([{}, { id: 2, bggId: 2, name: ' ' }]);
  expect(plan.counts.games.added).toBe(1);
  expect(getFindings(plan, 'unusableRecord')).toMatchObject([{ subject: 'Game 2 in the file' }]);
});
