import type { Database, GameRow } from '@/database/tables';
import { toSearchKey } from '@/lib/text';
import type { Game } from '@/schemas/game';

import { toIdList, upsertRows } from './batches';

export function toGame(row: GameRow): Game {
  return {
    id: row.id,
    name: row.name,
    minPlayers: row.min_players,
    maxPlayers: row.max_players,
    typicalMinutes: row.typical_minutes,
    resultMode: row.result_mode,
    collectionStatus: row.collection_status,
    notes: row.notes,
    photoPath: row.photo_path,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function toGameRow(game: Game): GameRow {
  return {
    id: game.id,
    name: game.name,
    search_key: toSearchKey(game.name),
    min_players: game.minPlayers,
    max_players: game.maxPlayers,
    typical_minutes: game.typicalMinutes,
    result_mode: game.resultMode,
    collection_status: game.collectionStatus,
    notes: game.notes,
    photo_path: game.photoPath,
    created_at: game.createdAt,
    updated_at: game.updatedAt,
  };
}

export function upsertGames(database: Database, games: Game[]): Promise<void> {
  return upsertRows(database, 'games', games.map(toGameRow));
}

/** Returns the games that exist, in no particular order. */
export async function selectGamesByIds(database: Database, gameIds: string[]): Promise<Game[]> {
  const query = database.selectFrom('games').selectAll().where('id', 'in', toIdList(gameIds));
  return (await query.execute()).map(toGame);
}
