import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

import type { DailyPlayCounts } from '@/schemas/statistics';

export const DAYS_PER_WEEK = 7;

function getWeeks(dateInFirstWeek: Date, weekCount: number, weekStartsOn: Day): Date[][] {
  const firstDate = startOfWeek(dateInFirstWeek, { weekStartsOn });
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthWeeks(date: Date, weekStartsOn: Day): Date[][] {
  return getWeeks(startOfMonth(date), getWeeksInMonth(date, { weekStartsOn }), weekStartsOn);
}

/** Returns `weekCount` whole weeks, of which the last contains `date`. */
export function getRecentWeeks(date: Date, weekCount: number, weekStartsOn: Day): Date[][] {
  return getWeeks(subWeeks(date, weekCount - 1), weekCount, weekStartsOn);
}

/** Returns `today` if it is in `month`, else the month's last day with a play, else its first day. */
export function getDefaultDay(month: string, playCounts: DailyPlayCounts, today: string): string {
  if (today.startsWith(month)) return today;
  const playedDays = Object.keys(playCounts).filter((day) => day.startsWith(month));
  return playedDays.sort().at(-1) ?? `${month}-01`;
}
