import type { Database, PlayerRow } from '@/database/tables';
import { toIdentityKey, toSearchKey } from '@/lib/text';
import type { Player } from '@/schemas/player';

import { toIdList, upsertRows } from './batches';

export function toPlayer(row: PlayerRow): Player {
  return {
    id: row.id,
    nickname: row.nickname,
    notes: row.notes,
    active: row.is_active === 1,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function toPlayerRow(player: Player): PlayerRow {
  return {
    id: player.id,
    nickname: player.nickname,
    identity_key: toIdentityKey(player.nickname),
    search_key: toSearchKey(player.nickname),
    notes: player.notes,
    is_active: player.active ? 1 : 0,
    created_at: player.createdAt,
    updated_at: player.updatedAt,
  };
}

/** SQLite checks the uniqueness of active nicknames after each row, not after the statement. */
export function upsertPlayers(database: Database, players: Player[]): Promise<void> {
  return upsertRows(database, 'players', players.map(toPlayerRow));
}

/** Returns the players that exist, in no particular order. */
export async function selectPlayersByIds(
  database: Database,
  playerIds: string[],
): Promise<Player[]> {
  const query = database.selectFrom('players').selectAll().where('id', 'in', toIdList(playerIds));
  return (await query.execute()).map(toPlayer);
}
