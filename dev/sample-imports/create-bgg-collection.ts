import Papa from 'papaparse';

import type { Game } from '@/schemas/game';

/** Writes `games` with the BoardGameGeek columns that the import reads. */
export function createBggCollection(games: Game[]): string {
  const rows = games.map((game, index) => ({
    objectname: game.name,
    objectid: index + 1,
    own: Number(game.collectionStatus === 'owned'),
    prevowned: Number(game.collectionStatus === 'previously_owned'),
    wishlist: Number(game.collectionStatus === 'wishlist'),
    comment: game.notes,
    minplayers: game.minPlayers,
    maxplayers: game.maxPlayers,
    maxplaytime: game.typicalMinutes,
    itemtype: 'standalone',
  }));
  return Papa.unparse(rows, { quotes: true, newline: '\n' });
}
