import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { queryKeys } from '@/hooks/query-keys';

const CACHE_MS = 30 * 60_000;

function createQueryClient(): QueryClient {
  // The default network mode would pause local queries while the device is offline.
  const localOptions = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...localOptions, staleTime: Infinity, gcTime: CACHE_MS },
      mutations: { ...localOptions, gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // Time windows and relative dates move on while the app is in the background.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active')
        void queryClient.invalidateQueries({ queryKey: queryKeys.ledger() });
    });
    return () => {
      subscription.remove();
      queryClient.clear();
    };
  }, [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
