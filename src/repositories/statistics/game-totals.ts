import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { GameTotals } from '@/schemas/statistics';

import { getLatestGameName } from './latest-values';

/** Returns the totals of the active plays since `startMs` (null: all time), most played first. */
export async function selectGameTotals(
  database: Database,
  startMs: number | null,
): Promise<GameTotals[]> {
  // Without INDEXED BY, SQLite scans all of plays_by_game to avoid sorting the window's groups.
  const activePlays =
    startMs === null
      ? sql`plays WHERE is_active = 1`
      : sql`plays INDEXED BY plays_by_time WHERE is_active = 1 AND played_at_ms >= ${startMs}`;
  const { rows } = await sql<GameTotals>`
    SELECT totals.*, ${getLatestGameName('games.id')} AS name, games.photo_path AS photoPath
    FROM (
      SELECT game_id AS gameId, count(*) AS playCount, sum(duration_minutes) AS totalMinutes,
        count(coop_outcome) AS coopPlayCount, sum(coop_outcome IS 'won') AS coopWinCount
      FROM ${activePlays} GROUP BY game_id
    ) AS totals
    CROSS JOIN games ON games.id = totals.gameId
    ORDER BY playCount DESC, games.search_key, games.id
  `.execute(database);
  return rows;
}
