import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { ScoreMode } from '@/lib/winners';
import type { GameTotals, ScoreHolder, ScoreStatistics } from '@/schemas/statistics';

import { getGameLastPlayedOn } from './latest-values';
import { PLAYS_WITH_PARTICIPANTS } from './player-totals';

interface GameAggregates extends Pick<GameTotals, 'playCount' | 'coopPlayCount' | 'coopWinCount'> {
  lastPlayedOn: string | null;
  averageMinutes: number | null;
}

export function selectGameAggregates(database: Database, gameId: string): Promise<GameAggregates> {
  return database
    .selectFrom('plays')
    .select([
      sql<number>`count(*)`.as('playCount'),
      sql<number>`count(coop_outcome)`.as('coopPlayCount'),
      sql<number>`total(coop_outcome IS 'won')`.as('coopWinCount'),
      sql<number | null>`avg(nullif(duration_minutes, 0))`.as('averageMinutes'),
      getGameLastPlayedOn('plays.game_id').as('lastPlayedOn'),
    ])
    .where('game_id', '=', gameId)
    .where('is_active', '=', 1)
    .executeTakeFirstOrThrow();
}

/** Returns null if the game has no active play in `scoreMode`. */
export async function selectScoreStatistics(
  database: Database,
  gameId: string,
  scoreMode: ScoreMode,
): Promise<ScoreStatistics | null> {
  const scoredParticipants = sql`${PLAYS_WITH_PARTICIPANTS}
    WHERE plays.game_id = ${gameId} AND participants.result_mode = ${scoreMode}`;
  const bestScore = scoreMode === 'highest' ? sql`max(score)` : sql`min(score)`;
  const { rows } = await sql<Omit<ScoreStatistics, 'holders'>>`
    SELECT ${bestScore} AS bestScore, avg(score) AS averageScore
    FROM ${scoredParticipants} HAVING count(*) > 0
  `.execute(database);
  const [scores] = rows;
  if (!scores) return null;

  const { rows: holders } = await sql<ScoreHolder>`
    SELECT playerId, nickname, playId, playedOn FROM (
      SELECT player_id AS playerId, nickname_at_play AS nickname, play_id AS playId,
        played_on AS playedOn, plays.played_at_ms, created_at,
        row_number() OVER (
          PARTITION BY player_id ORDER BY plays.played_at_ms, created_at, play_id
        ) AS occurrence
      FROM ${scoredParticipants} AND score = ${scores.bestScore}
    )
    WHERE occurrence = 1 ORDER BY played_at_ms, created_at, playId, playerId
  `.execute(database);
  return { ...scores, holders };
}
