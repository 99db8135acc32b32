import type { PropsWithChildren, ReactElement } from 'react';

import { LedgerContext } from '@/contexts/ledger-context';
import { useLaunch } from '@/hooks/use-launch';

import { InterruptedRestoreScreen } from './interrupted-restore-screen';
import { NewerLedgerScreen } from './newer-ledger-screen';
import { UnreadableLedgerScreen } from './unreadable-ledger-screen';

/** Renders `children` only once the ledger is open and no recovery is pending. */
export function LaunchGate({ children }: PropsWithChildren): ReactElement | null {
  const { state, retryLaunch, openLedger } = useLaunch();
  switch (state?.status) {
    case undefined:
      return null;
    case 'ready':
      return <LedgerContext value={state.context}>{children}</LedgerContext>;
    case 'interrupted':
      return (
        <LedgerContext value={state.context}>
          <InterruptedRestoreScreen
            restore={state.restore}
            onResolve={() => openLedger(state.context)}
          />
        </LedgerContext>
      );
    case 'newerSchema':
      return <NewerLedgerScreen />;
    case 'unreadable':
      return <UnreadableLedgerScreen onRetry={retryLaunch} onRecover={openLedger} />;
  }
}
