import { getDefaultDay, getMonthWeeks, getRecentWeeks } from '@/lib/statistics/calendar-weeks';
import { getLocalDay } from '@/lib/timestamps';

function getRange(weeks: Date[][]) {
  const days = weeks.flat().map(getLocalDay);
  return [days[0], days.at(-1), new Set(days).size];
}

test.each([
  ['2027-02-10', 1, ['2027-02-01', '2027-02-28', 28]],
  ['2027-02-10', 0, ['2027-01-31', '2027-03-06', 35]],
  ['2027-01-31', 0, ['2026-12-27', '2027-02-06', 42]],
] as const)('the month of %s with first weekday %i spans %j', (day, firstWeekday, expected) => {
  expect(getRange(getMonthWeeks(new Date(`${day}T12:00`), firstWeekday))).toEqual(expected);
});

test('recent weeks end with the week that contains the date', () => {
  const weeks = getRecentWeeks(new Date('2027-01-07T12:00'), 3, 1);
  expect(getRange(weeks)).toEqual(['2026-12-21', '2027-01-10', 21]);
});

test.each([
  ['2027-01', '2027-01-10'],
  ['2026-12', '2026-12-27'],
  ['2026-11', '2026-11-01'],
])('the default day of %s is %s', (month, expected) => {
  const playCounts = { '2026-12-27': 1, '2026-12-03': 2, '2027-01-02': 1 };
  expect(getDefaultDay(month, playCounts, '2027-01-10')).toBe(expected);
});
