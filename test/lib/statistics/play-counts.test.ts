import { computeHIndex, countMilestones, findLongestWinStreak } from '@/lib/statistics/play-counts';

test.each([
  [[], 0],
  [[100], 1],
  [[3, 3, 2], 2],
  [[3, 3, 3], 3],
  [[10, 8, 5, 4, 3], 4],
])('the H-index of %j is %i', (playCounts, expected) => {
  expect(computeHIndex(playCounts)).toBe(expected);
});

test('a game counts towards every milestone that it has reached', () => {
  expect(countMilestones([25, 24, 10, 5, 4]).map(({ gameCount }) => gameCount)).toEqual([4, 3, 1]);
});

test.each([
  ['', 0],
  ['000', 0],
  ['1101110', 3],
  ['0101111', 4],
])('the longest win streak of "%s" is %i', (winFlags, expected) => {
  expect(findLongestWinStreak(winFlags)).toBe(expected);
});
