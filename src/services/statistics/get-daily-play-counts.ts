import { selectDailyPlayCounts } from '@/repositories/statistics/daily-play-counts';
import type { DailyPlayCounts } from '@/schemas/statistics';

import type { ServiceContext } from '../service-context';

/** `firstDay` and `lastDay` are inclusive wall-clock days as `yyyy-MM-dd`. */
export function getDailyPlayCounts(
  { database }: ServiceContext,
  firstDay: string,
  lastDay: string,
): Promise<DailyPlayCounts> {
  return selectDailyPlayCounts(database, firstDay, lastDay);
}
