import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '@/database/tables';
import type { PlayFilter } from '@/schemas/play-filter';

import { matchSearch } from './search';

export type PlayQuery = SelectQueryBuilder<Tables, 'plays', object>;

/** If true, `buildFilteredQuery` joins `active_participants`, whose index is ordered by time. */
export function usesPlayerIndex({ playerId, includesVoided }: PlayFilter): boolean {
  return Boolean(playerId) && !includesVoided;
}

export function buildFilteredQuery(database: Database, filter: PlayFilter): PlayQuery {
  let query = database.selectFrom('plays');
  if (!filter.includesVoided) query = query.where('plays.is_active', '=', 1);
  if (filter.gameId) query = query.where('plays.game_id', '=', filter.gameId);
  if (filter.day) query = query.where('plays.played_on', '=', filter.day);
  if (filter.sinceMs !== undefined) query = query.where('plays.played_at_ms', '>=', filter.sinceMs);
  if (filter.searchText) {
    // The second test finds a renamed game by its current name.
    query = query.where(sql<boolean>`(${matchSearch('plays.search_text', filter.searchText)}
      OR plays.game_id IN (SELECT id FROM games WHERE ${matchSearch('search_key', filter.searchText)}))`);
  }
  if (filter.playerId && filter.includesVoided) {
    query = query.where(sql<boolean>`EXISTS (SELECT 1 FROM revision_participants
      WHERE player_id = ${filter.playerId} AND revision_id = plays.latest_revision_id)`);
  }
  return query.$if(usesPlayerIndex(filter), (playQuery) =>
    playQuery
      .innerJoin('active_participants', 'active_participants.play_id', 'plays.id')
      .where('active_participants.player_id', '=', filter.playerId ?? ''),
  );
}
