import { sql, type RawBuilder } from 'kysely';

import type { Database } from '@/database/tables';
import type { PlayerTotals } from '@/schemas/statistics';

import { getLatestNickname } from './latest-values';

/** CROSS JOIN makes SQLite select the plays first, so the cost follows the number selected. */
export const PLAYS_WITH_PARTICIPANTS = sql`
  plays CROSS JOIN active_participants AS participants ON participants.play_id = plays.id`;

function buildTotalsQuery(playCondition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    SELECT player_id, count(*) AS play_count, sum(is_winner) AS win_count
    FROM ${PLAYS_WITH_PARTICIPANTS} WHERE ${playCondition} GROUP BY player_id
  )`;
}

/** `totals` is a table or a subquery with the columns of `player_totals`. */
async function selectTotals(
  database: Database,
  totals: RawBuilder<unknown>,
): Promise<PlayerTotals[]> {
  const { rows } = await sql<PlayerTotals>`
    SELECT player_id AS playerId, ${getLatestNickname('players.id')} AS nickname,
      play_count AS playCount, win_count AS winCount
    FROM ${totals} AS totals CROSS JOIN players ON players.id = totals.player_id
    ORDER BY win_count DESC, play_count, players.search_key, players.id
  `.execute(database);
  return rows;
}

/** Returns the totals of the active plays since `startMs` (null: all time), most wins first. */
export function selectPlayerTotals(
  database: Database,
  startMs: number | null,
): Promise<PlayerTotals[]> {
  if (startMs === null) return selectTotals(database, sql`player_totals`);
  return selectTotals(database, buildTotalsQuery(sql`plays.played_at_ms >= ${startMs}`));
}

export function selectPlayerTotalsForGame(
  database: Database,
  gameId: string,
): Promise<PlayerTotals[]> {
  return selectTotals(database, buildTotalsQuery(sql`plays.game_id = ${gameId}`));
}
