import type { Database } from '@/database/tables';
import type { Game } from '@/schemas/game';
import type { Player } from '@/schemas/player';

import { toGame } from './game-records';
import { toPlayer } from './player-records';

/** Returns owned and borrowed games, most recently added first. */
export async function selectNewestGames(database: Database, gameCount: number): Promise<Game[]> {
  const rows = await database
    .selectFrom('games')
    .selectAll()
    .where('collection_status', 'in', ['owned', 'borrowed'])
    .orderBy('created_at', 'desc')
    .orderBy('search_key')
    .limit(gameCount)
    .execute();
  return rows.map(toGame);
}

export async function selectActivePlayers(
  database: Database,
  playerCount: number,
): Promise<Player[]> {
  const rows = await database
    .selectFrom('players')
    .selectAll()
    .where('is_active', '=', 1)
    .orderBy('identity_key')
    .limit(playerCount)
    .execute();
  return rows.map(toPlayer);
}
