/** Returns the next multiple of `stepSize` in `direction`, kept between 1 and `maximum`. */
export function stepCount(
  count: number,
  direction: -1 | 1,
  { stepSize, maximum }: { stepSize: number; maximum: number },
): number {
  const roundAgainstDirection = direction === 1 ? Math.floor : Math.ceil;
  const nextCount = (roundAgainstDirection(count / stepSize) + direction) * stepSize;
  return Math.min(maximum, Math.max(1, nextCount));
}
