import { AppError } from '@/lib/errors';
import { selectPlayersByIds } from '@/repositories/player-records';
import { hasPlayerRevisions, selectPlayerListItems } from '@/repositories/player-roster';
import { countRows } from '@/repositories/record-counts';
import type { CatalogQuery, PlayerListItem } from '@/schemas/catalog';
import type { Player } from '@/schemas/player';

import type { ServiceContext } from '../service-context';

/** Returns the active players, followed by the inactive ones. */
export function listPlayers(
  { database }: ServiceContext,
  query: CatalogQuery = {},
): Promise<PlayerListItem[]> {
  return selectPlayerListItems(database, query);
}

export function countPlayers({ database }: ServiceContext): Promise<number> {
  return countRows(database, 'players');
}

export async function getPlayer({ database }: ServiceContext, playerId: string): Promise<Player> {
  const [player] = await selectPlayersByIds(database, [playerId]);
  if (player) return player;
  throw new AppError(`Player ${playerId} does not exist`, {
    userMessage: 'This player is no longer in your ledger.',
  });
}

export async function canDeletePlayer(context: ServiceContext, playerId: string): Promise<boolean> {
  return !(await hasPlayerRevisions(context.database, playerId));
}
