import { format } from 'date-fns/format';

const UTC_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const ZONED_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-][01]\d:[0-5]\d$/;

/** Accepts only the output of `Date.toISOString`, so such timestamps sort as strings. */
export function isUtcTimestamp(text: string): boolean {
  // Hermes rolls an out-of-range month or day over, so parsing alone does not validate.
  return UTC_PATTERN.test(text) && new Date(text).toJSON() === text;
}

/** Accepts a wall-clock time with its UTC offset, such as `2027-01-10T20:15:00+01:00`. */
export function isZonedTimestamp(text: string): boolean {
  return ZONED_PATTERN.test(text) && isUtcTimestamp(`${text.slice(0, 19)}.000Z`);
}

/** Returns the device's wall-clock time at `instant`, with the device's UTC offset. */
export function toZonedTimestamp(instant: Date): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

/** Returns the wall-clock day of a zoned timestamp as `yyyy-MM-dd`. */
export function getWallClockDay(zonedTimestamp: string): string {
  return zonedTimestamp.slice(0, 10);
}

/** Returns the device's calendar day at `instant` as `yyyy-MM-dd`. */
export function getLocalDay(instant: Date): string {
  return getWallClockDay(toZonedTimestamp(instant));
}

/** Returns a Date whose local fields equal the wall-clock fields of `zonedTimestamp`. */
export function toWallClockDate(zonedTimestamp: string): Date {
  return new Date(zonedTimestamp.slice(0, 19));
}

/** Returns `now` in UTC, or 1 ms after `previousTimestamp` if the clock has been set back. */
export function getTimestampAfter(previousTimestamp: string, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(previousTimestamp) + 1)).toISOString();
}

/**
 * Returns `zonedTimestamp` moved to the wall-clock time of `pickedDate`. A timestamp from another
 * zone keeps its offset. A local one takes the device's offset on the picked date.
 */
export function replaceWallClockTime(zonedTimestamp: string, pickedDate: Date): string {
  const pickedTimestamp = toZonedTimestamp(pickedDate);
  // Pickers have no seconds, so the same minute means that the user changed nothing.
  if (pickedTimestamp.slice(0, 16) === zonedTimestamp.slice(0, 16)) return zonedTimestamp;
  const isLocal = toZonedTimestamp(new Date(zonedTimestamp)) === zonedTimestamp;
  return isLocal ? pickedTimestamp : pickedTimestamp.slice(0, 19) + zonedTimestamp.slice(19);
}
