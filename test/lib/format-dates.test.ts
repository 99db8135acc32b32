import { formatPlayedAt } from '@/lib/format-dates';
import { isUtcTimestamp, isZonedTimestamp, replaceWallClockTime } from '@/lib/timestamps';

const now = new Date(2027, 0, 10, 12);

test.each([
  ['2027-01-10T23:30:00-08:00', true, 'Today, 23:30'],
  ['2027-01-09T00:05:00+13:00', false, 'Yesterday, 12:05 AM'],
  ['2027-01-07T12:00:00+00:00', false, 'Thu 7 Jan, 12:00 PM'],
  ['2026-12-27T20:15:00+01:00', true, '27 Dec 2026, 20:15'],
])('%s shows its own wall-clock time', (playedAt, uses24HourClock, expectedText) => {
  expect(formatPlayedAt(playedAt, { now, uses24HourClock })).toBe(expectedText);
});

test('moving a play from another zone keeps its offset', () => {
  expect(replaceWallClockTime('2027-01-10T20:15:00+12:45', new Date(2027, 0, 9, 19))).toBe(
    '2027-01-09T19:00:00+12:45',
  );
});

test('confirming the same minute leaves the timestamp unchanged', () => {
  const playedAt = '2027-01-10T20:15:42+01:00';
  expect(replaceWallClockTime(playedAt, new Date(2027, 0, 10, 20, 15))).toBe(playedAt);
});

test('a date that does not exist is not a timestamp', () => {
  expect(isZonedTimestamp('2027-02-30T10:00:00+01:00')).toBe(false);
  expect(isUtcTimestamp('2027-13-01T10:00:00.000Z')).toBe(false);
});
