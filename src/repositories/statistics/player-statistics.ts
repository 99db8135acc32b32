import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { GamePlayCount, HeadToHead, WinRecord } from '@/schemas/statistics';

import { getLatestGameName, getLatestNickname, getPlayerLastPlayedOn } from './latest-values';

interface PlayerAggregates extends WinRecord {
  /** A `1` for each win and a `0` for each other play, in chronological order. */
  winFlags: string;
}

export function selectPlayerAggregates(
  database: Database,
  playerId: string,
): Promise<PlayerAggregates> {
  // SQLite keeps the order of a subquery under an order-sensitive aggregate such as group_concat.
  const results = database
    .selectFrom('active_participants')
    .select('is_winner')
    .where('player_id', '=', playerId)
    .orderBy('played_at_ms')
    .orderBy('play_created_at')
    .orderBy('play_id');
  return database
    .selectFrom(results.as('results'))
    .select([
      sql<number>`count(*)`.as('playCount'),
      sql<number>`total(is_winner)`.as('winCount'),
      sql<string>`coalesce(group_concat(is_winner, ''), '')`.as('winFlags'),
    ])
    .executeTakeFirstOrThrow();
}

export async function selectPlayerLastPlayedOn(
  database: Database,
  playerId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom('players')
    .select(getPlayerLastPlayedOn('players.id').as('played_on'))
    .where('id', '=', playerId)
    .executeTakeFirst();
  return row?.played_on ?? null;
}

export async function selectMostPlayedGames(
  database: Database,
  playerId: string,
  limit: number,
): Promise<GamePlayCount[]> {
  // The limit applies first, so that a name is looked up only for the games that are returned.
  const { rows } = await sql<GamePlayCount>`
    SELECT gameId, playCount, ${getLatestGameName('ranked.gameId')} AS name, photoPath
    FROM (
      SELECT totals.*, games.photo_path AS photoPath, games.search_key
      FROM (
        SELECT game_id AS gameId, count(*) AS playCount
        FROM active_participants WHERE player_id = ${playerId} GROUP BY game_id
      ) AS totals
      CROSS JOIN games ON games.id = totals.gameId
      ORDER BY playCount DESC, search_key, gameId LIMIT ${limit}
    ) AS ranked
    ORDER BY playCount DESC, search_key, gameId
  `.execute(database);
  return rows;
}

/** Cooperative plays drop out by themselves, because all their win flags are equal. */
export async function selectHeadToHead(
  database: Database,
  playerId: string,
): Promise<HeadToHead[]> {
  const { rows } = await sql<HeadToHead>`
    SELECT totals.*, ${getLatestNickname('players.id')} AS nickname
    FROM (
      SELECT iif(winner_id = ${playerId}, loser_id, winner_id) AS opponentId,
        sum(win_count * (winner_id = ${playerId})) AS winCount,
        sum(win_count * (loser_id = ${playerId})) AS lossCount
      FROM head_to_head_totals WHERE winner_id = ${playerId} OR loser_id = ${playerId}
      GROUP BY opponentId
    ) AS totals
    CROSS JOIN players ON players.id = totals.opponentId
    ORDER BY winCount + lossCount DESC, players.search_key, players.id
  `.execute(database);
  return rows;
}
