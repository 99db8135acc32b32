import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServiceContext } from '@/contexts/ledger-context';
import type { PlayFilter } from '@/schemas/play-filter';
import { getPlayHistory, type PlayHistory } from '@/services/plays/get-play-history';
import {
  getPlayPage,
  getPlaysOverview,
  type PlayCursor,
  type PlayListPage,
  type PlaysOverview,
} from '@/services/plays/list-plays';

import { queryKeys } from './query-keys';
import { useLedgerQuery } from './use-ledger-query';

export function usePlayPages(
  filter: PlayFilter,
): UseInfiniteQueryResult<InfiniteData<PlayListPage>> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: queryKeys.ledger(['playPages', filter]),
    queryFn: ({ pageParam }) => getPlayPage(context, filter, pageParam),
    initialPageParam: null as PlayCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function usePlaysOverview(): UseQueryResult<PlaysOverview> {
  return useLedgerQuery(['playsOverview'], getPlaysOverview);
}

export function usePlayHistory(playId: string): UseQueryResult<PlayHistory> {
  return useLedgerQuery(['playHistory', playId], (context) => getPlayHistory(context, playId));
}
