import { formatResult, formatResultDetail, rankParticipants } from '@/lib/plays/play-result';
import { describeChanges } from '@/lib/plays/revision-changes';
import { buildGame, buildPlayer, buildSnapshot } from '@test/helpers/records';

const players = ['Ann', 'Bo', 'Jo'].map((nickname) => buildPlayer(nickname));
const game = buildGame();
const dateOptions = { now: new Date(2027, 0, 10, 22), uses24HourClock: true };

const getRanks = (snapshot) =>
  rankParticipants(snapshot).map(({ nicknameAtPlay, rank }) => `${rank} ${nicknameAtPlay}`);

test('equal scores share a rank', () => {
  const snapshot = buildSnapshot(game, players, { resultMode: 'lowest', scores: [9, 4, 4] });
  expect(getRanks(snapshot)).toEqual(['1 Bo', '1 Jo', '3 Ann']);
});

test('the loser of a tie-break ranks second', () => {
  const snapshot = buildSnapshot(game, players, { scores: [10, 10, 8] });
  snapshot.participants[0].isWinner = false;
  expect(getRanks(snapshot)).toEqual(['1 Bo', '2 Ann', '3 Jo']);
});

test.each([
  [{ scores: [0, 0, -1] }, 'Ann and Bo · 0'],
  [{ resultMode: 'coop', coopOutcome: 'lost' }, 'Team lost'],
  [{ resultMode: 'none' }, 'No winner'],
])('the result of %j reads "%s"', (options, expectedText) => {
  expect(formatResult(buildSnapshot(game, players, options))).toBe(expectedText);
});

test('the winning margin has no floating-point error', () => {
  expect(formatResultDetail(buildSnapshot(game, players, { scores: [0.3, 0.1, 0] }))).toBe(
    '0.2 ahead of Bo',
  );
});

test('describeChanges names each difference between two snapshots', () => {
  const previous = buildSnapshot(game, players.slice(0, 2), {
    scores: [5, 3],
    durationMinutes: 15,
  });
  const next = buildSnapshot(game, players, { scores: [5, 8, 1], durationMinutes: 75, notes: 'x' });
  expect(describeChanges(previous, next, dateOptions)).toEqual([
    'Added Jo',
    'Bo’s score 3 → 8',
    'Duration 15 min → 1 h 15 min',
    'Winner Ann → Bo',
    'Notes edited',
  ]);
});
