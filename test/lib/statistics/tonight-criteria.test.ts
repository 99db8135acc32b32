import { describeNearestMatch, parseMinutes, stepMinutes } from '@/lib/statistics/tonight-criteria';

test.each([
  [60, 1, 75],
  [60, -1, 45],
  [50, 1, 60],
  [50, -1, 45],
  [5, 1, 15],
  [16, -1, 15],
  [1440, 1, 1440],
] as const)('%i minutes step in direction %i to %i', (minutes, direction, expected) => {
  expect(stepMinutes(minutes, direction)).toBe(expected);
});

test.each([
  ['1', 1],
  [' 1440 ', 1440],
  ['0', null],
  ['1441', null],
  ['', null],
  ['1.5', null],
  ['1e2', null],
])('parseMinutes(%j) returns %j', (text, expected) => {
  expect(parseMinutes(text)).toBe(expected);
});

test.each([
  [12, 8, 'None takes 12 players. The nearest is Dixit, for up to 8.'],
  [1, 3, 'None takes 1 player. The nearest is Dixit, for at least 3.'],
])('the nearest match for %i players names its bound of %i', (playerCount, bound, expected) => {
  const match = { gameName: 'Dixit', criteria: { playerCount: bound, availableMinutes: 60 } };
  expect(describeNearestMatch({ playerCount, availableMinutes: 60 }, match).message).toBe(expected);
});
