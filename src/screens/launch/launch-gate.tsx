import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { LedgerContext } from '@/contexts/ledger-context';
import { usePlatform } from '@/contexts/platform-context';
import { createServiceContext } from '@/services/service-context';

export function LaunchGate({ children }: PropsWithChildren): ReactElement {
  const platform = usePlatform();
  const query = useQuery({ queryKey: ['launch'], queryFn: () => createServiceContext(platform) });
  return (
    <QueryView query={query} skeletonHeights={[]}>
      {(context) => <LedgerContext value={context}>{children}</LedgerContext>}
    </QueryView>
  );
}
