import {
  ANONYMOUS,
  buildBgStatsFile,
  buildBgStatsGame,
  buildBgStatsPlay,
  buildScores,
  getFindings,
  planFile,
} from '@test/helpers/import-files';

async function convertPlay(play, game = {}) {
  const plan = await planFile(
    buildBgStatsFile({ games: [buildBgStatsGame(game)], plays: [buildBgStatsPlay(play)] }),
  );
  const { snapshot } = plan.changes.revisions[0];
  return {
    plan,
    ...snapshot,
    scores: snapshot.participants.map(({ score }) => score),
    winFlags: snapshot.participants.map(({ isWinner }) => isWinner),
  };
}

describe('scores', () => {
  it.each([
    ['12+3-1', 14],
    ['5--0-3', 2],
    ['6.+8', 14],
    ['12+3+', 15],
    ['12,5', 12.5],
    ['-7', -7],
    ['0', 0],
    [21, 21],
  ])('reads %j as %d', async (text, expectedScore) => {
    const play = await convertPlay({ playerScores: buildScores([text, true]) });
    expect(play).toMatchObject({ resultMode: 'highest', scores: [expectedScore], notes: '' });
  });

  it.each(['', null, undefined])('reads %j as missing, not as zero', async (text) => {
    const play = await convertPlay({ playerScores: buildScores(['9', true], [text, false]) });
    expect(play).toMatchObject({ resultMode: 'none', notes: 'Scores: Ann 9' });
  });

  it('keeps an unreadable score in the notes as it was typed', async () => {
    const play = await convertPlay({ playerScores: buildScores(['3*4', true], ['1+1', false]) });
    expect(play).toMatchObject({ resultMode: 'none', notes: 'Scores: Ann 3*4, Bo 2' });
  });
});

describe('recorded winners', () => {
  it('keeps a tie that one player won', async () => {
    const play = await convertPlay({ playerScores: buildScores(['10', false], ['10', true]) });
    expect(play).toMatchObject({
      resultMode: 'highest',
      scores: [10, 10],
      winFlags: [false, true],
    });
    expect(getFindings(play.plan, 'playUnscored')).toEqual([]);
  });

  it('keeps a winner with the lower score, in no-score mode', async () => {
    const play = await convertPlay({ playerScores: buildScores(['30', false], ['10', true]) });
    expect(play).toMatchObject({
      resultMode: 'none',
      scores: [null, null],
      winFlags: [false, true],
      notes: 'Scores: Ann 30, Bo 10',
    });
    expect(getFindings(play.plan, 'playUnscored')).toMatchObject([{ subject: 'Azul' }]);
  });

  it('keeps a winner when nobody has a score', async () => {
    const play = await convertPlay({ playerScores: buildScores([null, false], ['', true]) });
    expect(play).toMatchObject({ resultMode: 'none', winFlags: [false, true], notes: '' });
  });

  it('does not compute a winner for scores without one', async () => {
    const play = await convertPlay({ playerScores: buildScores(['30', false], ['10', false]) });
    expect(play).toMatchObject({ resultMode: 'none', winFlags: [false, false] });
  });
});

describe('cooperative plays', () => {
  const convertCoopPlay = (...results) =>
    convertPlay({ playerScores: buildScores(...results) }, { cooperative: true });

  it('are won if everyone won, and keep their scores in the notes', async () => {
    expect(await convertCoopPlay(['21', true], ['21', true])).toMatchObject({
      resultMode: 'coop',
      coopOutcome: 'won',
      scores: [null, null],
      notes: 'Scores: Ann 21, Bo 21',
    });
  });

  it('are lost if nobody won', async () => {
    const play = await convertCoopPlay([null, false], [null, false]);
    expect(play).toMatchObject({ resultMode: 'coop', coopOutcome: 'lost' });
  });

  it('become no-score plays if one player lost', async () => {
    const play = await convertCoopPlay([null, true], [null, false], [null, true]);
    expect(play).toMatchObject({
      resultMode: 'none',
      coopOutcome: null,
      winFlags: [true, false, true],
    });
  });

  it('have no outcome if the file lists no players', async () => {
    expect(await convertCoopPlay()).toMatchObject({ resultMode: 'none', coopOutcome: null });
  });
});

describe('result mode', () => {
  const playerScores = buildScores(['5', true], ['5', true]);

  it.each([
    [0, 'lowest'],
    [1, 'highest'],
    [2, 'lowest'],
    [3, 'none'],
    [4, 'coop'],
    [5, 'coop'],
    [6, 'coop'],
    [8, 'lowest'],
    [9, 'none'],
    [14, 'none'],
  ])('scoringSetting %d of a lowest-wins game gives %s', async (scoringSetting, expectedMode) => {
    const play = await convertPlay({ scoringSetting, playerScores }, { highestWins: false });
    expect(play.resultMode).toBe(expectedMode);
  });
});

describe('guests', () => {
  const getNicknames = (play) => play.participants.map(({ nicknameAtPlay }) => nicknameAtPlay);
  const seatPlayers = (...ids) =>
    ids.map((playerRefId, index) => ({ playerRefId, score: `${index}`, winner: index === 3 }));

  it('stand for three anonymous players in one play', async () => {
    const play = await convertPlay({
      playerScores: seatPlayers(ANONYMOUS.id, 1, ANONYMOUS.id, ANONYMOUS.id),
    });
    expect(getNicknames(play)).toEqual(['Guest 1', 'Ann', 'Guest 2', 'Guest 3']);
    expect(play).toMatchObject({ scores: [0, 1, 2, 3], winFlags: [false, false, false, true] });
    expect(getFindings(play.plan, 'playWithGuests')).toHaveLength(1);
  });

  it('are inactive and have a fixed id', async () => {
    const { plan } = await convertPlay({ playerScores: seatPlayers(ANONYMOUS.id) });
    expect(plan.changes.players).toMatchObject([
      { id: 'b875fbf6-e3ff-569b-b459-8679fcab324c', nickname: 'Guest 1', active: false },
    ]);
  });

  it('stand for a repeated player and for one that the file lacks', async () => {
    const play = await convertPlay({ playerScores: seatPlayers(1, 1, 77) });
    expect(getNicknames(play)).toEqual(['Ann', 'Guest 1', 'Guest 2']);
  });

  it('keep a play that lists no players', async () => {
    expect(getNicknames(await convertPlay({ playerScores: [] }))).toEqual(['Guest 1']);
  });
});
