import { toZonedTimestamp } from '@/lib/timestamps';
import {
  buildBgStatsFile,
  buildBgStatsGame,
  buildBgStatsPlay,
  getFindings,
  planFile,
} from '@test/helpers/import-files';

function planPlays(plays, overrides = {}) {
  return planFile(buildBgStatsFile({ plays: plays.map(buildBgStatsPlay), ...overrides }));
}

async function convertSnapshot(play, overrides = {}) {
  return (await planPlays([play], overrides)).changes.revisions[0].snapshot;
}

describe('identity', () => {
  it('uses the uuid in lower case', async () => {
    const { changes } = await planPlays([{ uuid: 'ABCDEF01-2345-4789-ABCD-EF0123456789' }]);
    expect(changes.plays[0].id).toBe('abcdef01-2345-4789-abcd-ef0123456789');
  });

  it('keeps two plays with the same day, game and result but different UUIDs', async () => {
    expect((await planPlays([{}, {}])).changes.plays).toHaveLength(2);
  });

  it('gives equal plays without a uuid distinct ids that a second import recognizes', async () => {
    const plays = [{ uuid: undefined }, { uuid: undefined }];
    const text = buildBgStatsFile({ plays: plays.map(buildBgStatsPlay) });
    const { changes } = await planFile(text);
    expect((await planFile(text, changes)).counts.plays).toEqual({ added: 0, existing: 2 });
    expect(changes.plays[0].id).not.toBe(changes.plays[1].id);
  });

  it('imports a play that a tombstone names', async () => {
    const play = buildBgStatsPlay();
    const deletedObjects = [{ uuid: play.uuid, objectType: 'Play' }];
    expect((await planPlays([play], { deletedObjects })).changes.plays).toHaveLength(1);
  });
});

describe('timestamps', () => {
  it("reads a time without a zone as the device's local time", async () => {
    const { playedAt } = await convertSnapshot({ playDate: '2024-07-09 20:15:30' });
    expect(playedAt).toBe(toZonedTimestamp(new Date(2024, 6, 9, 20, 15, 30)));
  });

  it('keeps the offset of a time that has one', async () => {
    const { playedAt } = await convertSnapshot({ playDate: '2024-07-09T20:15:30+09:00' });
    expect(playedAt).toBe('2024-07-09T20:15:30+09:00');
  });

  it('dates the play and its first revision by entryDate', async () => {
    const { changes } = await planPlays([{ entryDate: '2024-03-10 07:00:00' }]);
    const expectedTime = new Date(2024, 2, 10, 7).toISOString();
    expect(changes.plays[0].createdAt).toBe(expectedTime);
    expect(changes.revisions[0].recordedAt).toBe(expectedTime);
  });
});

describe('an ignored play', () => {
  it('is imported and then voided with a reason', async () => {
    const plan = await planPlays([{ ignored: true }]);
    expect(plan.changes.plays).toMatchObject([{ status: 'voided' }]);
    expect(plan.changes.revisions).toMatchObject([
      { seq: 1, kind: 'create', reason: null },
      { seq: 2, kind: 'void', reason: 'Ignored for statistics in BG Stats' },
    ]);
    expect(getFindings(plan, 'playVoided')).toHaveLength(1);
  });

  it('is voided after its creation even if modificationDate is earlier', async () => {
    const { changes } = await planPlays([{ ignored: 1, modificationDate: '2020-01-01 00:00:00' }]);
    const [creation, voiding] = changes.revisions.map(({ recordedAt }) => Date.parse(recordedAt));
    expect(voiding).toBeGreaterThan(creation);
  });
});

describe('details', () => {
  it('resolves the location', async () => {
    const locations = [{ id: 4, name: ' Café ' }];
    expect((await convertSnapshot({ locationRefId: 4 }, { locations })).location).toBe('Café');
  });

  it('leaves the location empty in a file without locations', async () => {
    expect((await convertSnapshot({ locationRefId: 4 })).location).toBe('');
  });

  it('appends teams, variants and expansions to the comments', async () => {
    const expansion = buildBgStatsGame({ id: 2, bggId: 2, name: 'Mosaic', isExpansion: 1 });
    const play = {
      comments: 'Close one.',
      usesTeams: true,
      board: 'Grey wall／Jokers',
      expansionPlays: [{ gameRefId: 2 }],
      playerScores: [
        { playerRefId: 1, score: '5', winner: true, team: '1' },
        { playerRefId: 2, score: '3', winner: false, team: '0' },
        { playerRefId: 3, score: '5', winner: true, team: '1' },
      ],
    };
    const plan = await planPlays([play], { games: [buildBgStatsGame(), expansion] });
    expect(plan.changes.revisions.map(({ snapshot }) => snapshot.notes)).toEqual([
      'Close one.\n\nTeam 1: Ann, Jo\nTeam 2: Bo\nVariant: Grey wall, Jokers\nExpansions: Mosaic',
    ]);
    expect(getFindings(plan, 'playDetailsInNotes')).toHaveLength(1);
  });

  it('ignores the team index of a play without teams', async () => {
    const playerScores = [{ playerRefId: 1, score: '5', winner: true, team: '0' }];
    expect((await convertSnapshot({ usesTeams: false, playerScores })).notes).toBe('');
  });

  it.each([
    [0, 0, 0],
    [1440, 1440, 0],
    [1441, 1440, 1],
  ])('stores a duration of %d as %d', async (durationMin, expectedMinutes, findingCount) => {
    const plan = await planPlays([{ durationMin }]);
    expect(plan.changes.revisions[0].snapshot.durationMinutes).toBe(expectedMinutes);
    expect(getFindings(plan, 'numberLimited')).toHaveLength(findingCount);
  });

  it('truncates long comments but keeps the appended lines', async () => {
    const plan = await planPlays([{ comments: '🎲'.repeat(10_000), board: 'Solo' }]);
    const { notes } = plan.changes.revisions[0].snapshot;
    expect(notes).toBe(`${'🎲'.repeat(9985)}\n\nVariant: Solo`);
    expect(getFindings(plan, 'textTruncated')).toHaveLength(1);
  });

  it('removes characters that cannot be stored', async () => {
    expect((await convertSnapshot({ comments: 'a\u0000b\uFEFFc\uD800' })).notes).toBe('abc\uFFFD');
  });
});

describe('an unusable play is named and does not block the rest', () => {
  const firstPlay = buildBgStatsPlay();

  it.each([
    [{ gameRefId: 99 }, 'Unknown game', 'Its game is missing from the file'],
    [{ playDate: '2024-13-40 10:00:00' }, 'Azul', 'No readable date'],
    [{ playDate: '03/04/2024' }, 'Azul', 'No readable date'],
    [{ uuid: firstPlay.uuid }, 'Azul', 'The file lists this play twice'],
    [{ playerScores: Array(101).fill({}) }, 'Azul', 'More than 100 players'],
  ])('case %#', async (play, gameName, expectedCause) => {
    const plan = await planPlays([firstPlay, play, {}]);
    expect(plan.counts.plays.added).toBe(2);
    expect(getFindings(plan, 'unusableRecord')).toMatchObject([
      { subject: `${gameName} (play 2 in the file)`, detail: expectedCause },
    ]);
  });
});
