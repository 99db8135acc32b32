import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { toIdentityKey } from '@/lib/text';
import type { CatalogQuery, PlayerListItem } from '@/schemas/catalog';
import type { Player } from '@/schemas/player';

import { toPlayer } from './player-records';
import { matchSearch } from './search';
import { getPlayerLastPlayedOn } from './statistics/latest-values';

const PLAY_COUNT = sql<number>`coalesce(
  (SELECT play_count FROM player_totals WHERE player_id = players.id), 0)`;

const ORDERINGS = {
  name: sql`search_key`,
  lastPlayed: sql`(SELECT max(played_at_ms) FROM active_participants WHERE player_id = players.id)
    DESC, search_key`,
  playCount: sql`play_count DESC, search_key`,
};

/** Inactive players come last in every ordering. */
export async function selectPlayerListItems(
  database: Database,
  { search = '', sort = 'name' }: CatalogQuery,
): Promise<PlayerListItem[]> {
  const rows = await database
    .selectFrom('players')
    .selectAll()
    .select([PLAY_COUNT.as('play_count'), getPlayerLastPlayedOn('players.id').as('last_played_on')])
    .where(matchSearch('search_key', search))
    .orderBy(sql`is_active DESC, ${ORDERINGS[sort]}, id`)
    .execute();
  return rows.map((row) => ({
    ...toPlayer(row),
    playCount: row.play_count,
    lastPlayedOn: row.last_played_on,
  }));
}

export async function selectActivePlayerByNickname(
  database: Database,
  nickname: string,
): Promise<Player | undefined> {
  const row = await database
    .selectFrom('players')
    .selectAll()
    .where('identity_key', '=', toIdentityKey(nickname))
    .where('is_active', '=', 1)
    .executeTakeFirst();
  return row && toPlayer(row);
}

/** Superseded and voided revisions count too. */
export async function hasPlayerRevisions(database: Database, playerId: string): Promise<boolean> {
  const query = database.selectFrom('revision_participants').where('player_id', '=', playerId);
  return (await query.select('seat').limit(1).executeTakeFirst()) !== undefined;
}

export async function deletePlayerRow(database: Database, playerId: string): Promise<void> {
  await database.deleteFrom('players').where('id', '=', playerId).execute();
}
