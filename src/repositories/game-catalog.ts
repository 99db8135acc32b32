import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import type { GameListItem, GameQuery } from '@/schemas/catalog';

import { toGame } from './game-records';
import { matchSearch } from './search';
import { getGameLastPlayedOn } from './statistics/latest-values';

const ACTIVE_PLAYS = sql`FROM plays WHERE game_id = games.id AND is_active = 1`;
const PLAY_COUNT = sql<number>`(SELECT count(*) ${ACTIVE_PLAYS})`;

const ORDERINGS = {
  name: sql`search_key`,
  lastPlayed: sql`(SELECT max(played_at_ms) ${ACTIVE_PLAYS}) DESC, search_key`,
  playCount: sql`${PLAY_COUNT} DESC, search_key`,
};

/** Archived games come last in every ordering. */
export async function selectGameListItems(
  database: Database,
  { search = '', sort = 'name', status }: GameQuery,
  range: { offset: number; limit: number },
): Promise<GameListItem[]> {
  const ordering = sql`collection_status = 'archived', ${ORDERINGS[sort]}, id`;
  let pageQuery = database.selectFrom('games').where(matchSearch('search_key', search));
  if (status) pageQuery = pageQuery.where('collection_status', '=', status);
  // The page is selected first, so that the displayed figures are computed for its rows only.
  const pageIds = pageQuery.select('id').orderBy(ordering).limit(range.limit).offset(range.offset);
  const rows = await database
    .selectFrom('games')
    .selectAll()
    .select([PLAY_COUNT.as('play_count'), getGameLastPlayedOn('games.id').as('last_played_on')])
    .where('id', 'in', pageIds)
    .orderBy(ordering)
    .execute();
  return rows.map((row) => ({
    ...toGame(row),
    playCount: row.play_count,
    lastPlayedOn: row.last_played_on,
  }));
}

/** Superseded and voided revisions count too. */
export async function hasGameRevisions(database: Database, gameId: string): Promise<boolean> {
  const query = database.selectFrom('play_revisions').select('id').where('game_id', '=', gameId);
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

export async function deleteGameRow(database: Database, gameId: string): Promise<void> {
  await database.deleteFrom('games').where('id', '=', gameId).execute();
}

/** Returns the photo file name of each game that has one, by game id. */
export async function selectPhotoPaths(database: Database): Promise<Map<string, string>> {
  const rows = await database
    .selectFrom('games')
    .select(['id', 'photo_path'])
    .where('photo_path', 'is not', null)
    .$narrowType<{ photo_path: string }>()
    .execute();
  return new Map(rows.map((row) => [row.id, row.photo_path]));
}
