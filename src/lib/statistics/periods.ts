import { millisecondsInDay } from 'date-fns/constants';

import type { SummaryPeriod } from '@/schemas/statistics';

/** Returns the first instant in the window of N × 24 hours, or null for all time. */
export function getWindowStartMs(period: SummaryPeriod, now: Date): number | null {
  return period === 'all' ? null : now.getTime() - Number(period) * millisecondsInDay;
}
