import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { Random } from './random';

/** The start times of the plays of one evening, newest first. */
export type GameNight = Date[];

/** The relative frequency of game nights, from Sunday to Saturday. The mean is 1. */
const WEEKDAY_WEIGHTS = [1.3, 0.3, 0.3, 0.4, 1.7, 1.3, 1.7];
const MAX_NIGHTS_PER_DAY = 0.6;
const MIN_MEAN_PLAYS_PER_NIGHT = 2.5;
const NIGHT_MINUTES = 240;

/** Returns game nights on the days before `now`, newest first, with `playCount` plays in all. */
export function generateSchedule(
  random: Random,
  options: { playCount: number; playsPerDay: number; now: Date },
): GameNight[] {
  const nightsPerDay = Math.min(MAX_NIGHTS_PER_DAY, options.playsPerDay / MIN_MEAN_PLAYS_PER_NIGHT);
  const maxPlaysPerNight = Math.round((2 * options.playsPerDay) / nightsPerDay) - 1;
  const nights: GameNight[] = [];
  let remainingCount = options.playCount;

  for (let day = subDays(options.now, 1); remainingCount > 0; day = subDays(day, 1)) {
    if (!random.getBoolean(nightsPerDay * (WEEKDAY_WEIGHTS[day.getDay()] ?? 1))) continue;
    const playCount = Math.min(remainingCount, random.getInteger(1, maxPlaysPerNight));
    const minutes = 15 * random.getInteger(0, 3);
    const startTime = set(day, { hours: 18, minutes, seconds: 0, milliseconds: 0 });
    // Plays that are entered afterwards often share one timestamp.
    const intervalMinutes = random.getBoolean(0.2) ? 0 : Math.floor(NIGHT_MINUTES / playCount);
    nights.push(
      Array.from({ length: playCount }, (_, index) =>
        addMinutes(startTime, (playCount - 1 - index) * intervalMinutes),
      ),
    );
    remainingCount -= playCount;
  }
  return nights;
}
