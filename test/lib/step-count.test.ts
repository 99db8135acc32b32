import { stepCount } from '@/lib/step-count';

test.each([
  [60, 1, 75],
  [40, 1, 45],
  [40, -1, 30],
  [15, -1, 1],
  [1, 1, 15],
  [1440, 1, 1440],
  [9999, -1, 1440],
] as const)('%i stepped in direction %i by 15 is %i', (count, direction, expectedCount) => {
  expect(stepCount(count, direction, { stepSize: 15, maximum: 1440 })).toBe(expectedCount);
});
