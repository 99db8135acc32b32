import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { getWallClockDay, toZonedTimestamp } from './timestamps';

export interface DateOptions {
  now: Date;
  uses24HourClock: boolean;
}

/** Returns local noon of a `yyyy-MM-dd` day. Unlike midnight, noon exists on every day. */
export function parseDay(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

/** "Today", "Yesterday", "Thu 7 Jan" in the current year, otherwise "27 Dec 2026". */
export function formatDay(day: string, now: Date): string {
  const date = parseDay(day);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, date.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "today", "yesterday", "8 days ago", or "on 27 Sep 2026" beyond two months. */
export function formatDaysAgo(day: string, now: Date): string {
  const date = parseDay(day);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount > 1 && dayCount <= 60
    ? `${dayCount} days ago`
    : `on ${format(date, 'd MMM yyyy')}`;
}

/** Formats a `yyyy-MM` month as "January 2027". */
export function formatMonth(month: string): string {
  return format(parseDay(`${month}-01`), 'MMMM yyyy');
}

/** Reads the time from the text, because that wall-clock time may not exist in the device's zone. */
export function formatWallClockTime(zonedTimestamp: string, uses24HourClock: boolean): string {
  if (uses24HourClock) return zonedTimestamp.slice(11, 16);
  const hour = Number(zonedTimestamp.slice(11, 13));
  return `${hour % 12 || 12}:${zonedTimestamp.slice(14, 16)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats `playedAt` as it was on the clock where it was played: "Today, 20:15". */
export function formatPlayedAt(playedAt: string, { now, uses24HourClock }: DateOptions): string {
  return `${formatDay(getWallClockDay(playedAt), now)}, ${formatWallClockTime(playedAt, uses24HourClock)}`;
}

/** Formats a UTC timestamp in the device's zone. */
export function formatTimestamp(utcTimestamp: string, options: DateOptions): string {
  return formatPlayedAt(toZonedTimestamp(new Date(utcTimestamp)), options);
}
