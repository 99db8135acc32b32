import type { Database } from '@/database/tables';
import type { DailyPlayCounts } from '@/schemas/statistics';

/** `firstDay` and `lastDay` are inclusive, as `yyyy-MM-dd`. */
export async function selectDailyPlayCounts(
  database: Database,
  firstDay: string,
  lastDay: string,
): Promise<DailyPlayCounts> {
  const rows = await database
    .selectFrom('plays')
    .select(({ fn }) => ['played_on', fn.countAll<number>().as('play_count')])
    .where('played_on', '>=', firstDay)
    .where('played_on', '<=', lastDay)
    .where('is_active', '=', 1)
    .groupBy('played_on')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.played_on, row.play_count]));
}
