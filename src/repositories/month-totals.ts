import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { PlayFilter } from '@/schemas/play-filter';

import { buildFilteredQuery, usesPlayerIndex } from './filtered-plays';

export interface MonthTotal {
  /** `yyyy-MM` */
  month: string;
  playCount: number;
  totalMinutes: number;
}

/** Totals the active plays that match `filter` in each month from `firstMonth` to `lastMonth`. */
export function selectMonthTotals(
  database: Database,
  filter: PlayFilter,
  firstMonth: string,
  lastMonth: string,
): Promise<MonthTotal[]> {
  const activeFilter = { ...filter, includesVoided: false };
  // A player's index is ordered by instant, which is within a day of the wall-clock time.
  const startMs = Date.parse(`${firstMonth}-01`) - millisecondsInDay;
  const endMs = Date.parse(`${lastMonth}-01`) + 32 * millisecondsInDay;
  return buildFilteredQuery(database, activeFilter)
    .$if(usesPlayerIndex(activeFilter), (query) =>
      query.where(sql<boolean>`active_participants.played_at_ms BETWEEN ${startMs} AND ${endMs}`),
    )
    .where('played_on', '>=', `${firstMonth}-01`)
    .where('played_on', '<=', `${lastMonth}-31`)
    .select([
      sql<string>`substr(played_on, 1, 7)`.as('month'),
      sql<number>`count(*)`.as('playCount'),
      sql<number>`sum(duration_minutes)`.as('totalMinutes'),
    ])
    .groupBy('month')
    .execute();
}
