import type { UseQueryResult } from '@tanstack/react-query';

import type { CatalogQuery, PlayerListItem } from '@/schemas/catalog';
import { listPlayers } from '@/services/players/player-queries';

import { useLedgerQuery } from './use-ledger-query';

export function usePlayerList(playerQuery: CatalogQuery): UseQueryResult<PlayerListItem[]> {
  return useLedgerQuery(['players', playerQuery], (context) => listPlayers(context, playerQuery), {
    keepsPreviousData: true,
  });
}
