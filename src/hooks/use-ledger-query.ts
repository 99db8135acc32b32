import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServiceContext } from '@/contexts/ledger-context';
import type { ServiceContext } from '@/services/service-context';

import { queryKeys } from './query-keys';

interface LedgerQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's data in place of a skeleton, for searches and filters. */
  keepsPreviousData?: boolean;
}

/** Reads through a service. After a write, only the focused screen reads again at once. */
export function useLedgerQuery<Data>(
  keyParts: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: LedgerQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.ledger(keyParts),
    queryFn: () => loadData(context),
    enabled: isEnabled,
    subscribed: useIsFocused(),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads once per mount and never from the cache, for the initial values of a form or a preview. */
export function useInitialData<Data>(
  keyParts: QueryKey,
  loadData: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.initialData(keyParts),
    queryFn: () => loadData(context),
    gcTime: 0,
  });
}
