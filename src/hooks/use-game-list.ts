import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServiceContext } from '@/contexts/ledger-context';
import type { GameListItem, GamePage, GameQuery } from '@/schemas/catalog';
import { countGames, listGames } from '@/services/games/game-queries';

import { queryKeys } from './query-keys';
import { useLedgerQuery } from './use-ledger-query';

interface GameList {
  query: UseInfiniteQueryResult<GameListItem[]>;
  loadNextPage: () => void;
}

function flattenPages({ pages }: InfiniteData<GamePage>): GameListItem[] {
  return pages.flatMap(({ games }) => games);
}

export function useGameList(gameQuery: GameQuery): GameList {
  const context = useServiceContext();
  const query = useInfiniteQuery({
    queryKey: queryKeys.ledger(['games', gameQuery]),
    queryFn: ({ pageParam }) => listGames(context, gameQuery, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  function loadNextPage(): void {
    // Cancelling a refetch would keep its outdated pages.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}

export function useGameCount(isEnabled = true): UseQueryResult<number> {
  return useLedgerQuery(['gameCount'], countGames, { isEnabled });
}
