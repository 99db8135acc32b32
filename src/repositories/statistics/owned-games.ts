import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { NearestMatch, TonightCriteria, TonightGame } from '@/schemas/tonight';

import { getGameLastPlayedOn } from './latest-values';

function buildOwnedGamesQuery(database: Database) {
  return database
    .selectFrom('games')
    .select([
      'id',
      'name',
      'min_players as minPlayers',
      'max_players as maxPlayers',
      'typical_minutes as typicalMinutes',
      'photo_path as photoPath',
      getGameLastPlayedOn('games.id').as('lastPlayedOn'),
    ])
    .where('collection_status', '=', 'owned');
}

export function selectFittingGames(
  database: Database,
  { playerCount, availableMinutes }: TonightCriteria,
): Promise<TonightGame[]> {
  return buildOwnedGamesQuery(database)
    .where('min_players', '<=', playerCount)
    .where('max_players', '>=', playerCount)
    .where('typical_minutes', '<=', availableMinutes)
    .orderBy('typical_minutes', 'desc')
    .orderBy('search_key')
    .orderBy('id')
    .execute();
}

/** Returns the owned games without an active play, ordered by name. */
export function selectUnplayedGames(database: Database): Promise<TonightGame[]> {
  return buildOwnedGamesQuery(database)
    .where(
      sql<boolean>`NOT EXISTS (SELECT 1 FROM plays WHERE game_id = games.id AND is_active = 1)`,
    )
    .orderBy('search_key')
    .orderBy('id')
    .execute();
}

/** Returns the shortest of the owned games whose player range is nearest to `playerCount`. */
export async function selectNearestMatch(
  database: Database,
  { playerCount, availableMinutes }: TonightCriteria,
): Promise<NearestMatch | null> {
  const nearestCount = sql<number>`max(min_players, min(max_players, ${playerCount}))`;
  const row = await database
    .selectFrom('games')
    .select(['name', 'typical_minutes', nearestCount.as('nearest_count')])
    .where('collection_status', '=', 'owned')
    .orderBy(sql`abs(${nearestCount} - ${playerCount})`)
    .orderBy('typical_minutes')
    .orderBy('search_key')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  return {
    gameName: row.name,
    criteria: {
      playerCount: row.nearest_count,
      availableMinutes: Math.max(availableMinutes, row.typical_minutes),
    },
  };
}
