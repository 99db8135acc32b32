import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { usePlatform } from '@/contexts/platform-context';
import {
  closeLedger,
  isCorruptionError,
  launchApp,
  type LaunchState,
} from '@/services/launch/launch-app';
import type { ServiceContext } from '@/services/service-context';

interface Launch {
  /** Null until the first attempt has finished. */
  state: LaunchState | null;
  retryLaunch: () => Promise<void>;
  openLedger: (context: ServiceContext) => void;
}

export function useLaunch(): Launch {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const [state, setState] = useState<LaunchState | null>(null);
  const retryLaunch = useCallback(() => launchApp(platform).then(setState), [platform]);
  useEffect(() => void retryLaunch(), [retryLaunch]);

  // Damage that a later query or write finds leads to the same recovery as damage at launch.
  const context = state && 'context' in state ? state.context : null;
  useEffect(() => {
    if (!context) return;
    const handleError = async (error: unknown): Promise<void> => {
      if (!isCorruptionError(error)) return;
      await closeLedger(context);
      setState({ status: 'unreadable', error });
    };
    const unsubscribeFunctions = [
      queryClient.getQueryCache().subscribe(({ query }) => void handleError(query.state.error)),
      queryClient
        .getMutationCache()
        .subscribe(({ mutation }) => void handleError(mutation?.state.error)),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      // The cached results belong to the connection that has just been closed.
      queryClient.removeQueries({ type: 'inactive' });
    };
  }, [context, queryClient]);

  return {
    state,
    retryLaunch,
    openLedger: (openedContext) => setState({ status: 'ready', context: openedContext }),
  };
}
