import { useMutation } from '@tanstack/react-query';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { OperationBar } from '@/components/backups/operation-bar';
import { StatusCard } from '@/components/backups/status-card';
import { RecoveryOptions } from '@/components/launch/recovery-options';
import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/field-message';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useLedgerRecovery } from '@/hooks/use-ledger-recovery';
import type { ServiceContext } from '@/services/service-context';

interface UnreadableLedgerScreenProps {
  onRetry: () => Promise<void>;
  onRecover: (context: ServiceContext) => void;
}

export function UnreadableLedgerScreen({
  onRetry,
  onRecover,
}: UnreadableLedgerScreenProps): ReactElement {
  const recovery = useLedgerRecovery(onRecover);
  const retry = useMutation({ mutationFn: onRetry });
  const isBusy = recovery.isPending || retry.isPending;
  return (
    <Screen>
      <ScreenHeader title="Recovery" />
      <ScreenScrollView>
        <StatusCard
          tone="error"
          icon={LifeBuoy}
          title="Your ledger can’t be opened"
          message="Nothing has been deleted. If this device is low on storage, free some space and try again. Otherwise, restore a backup."
        />
        <RecoveryOptions disabled={isBusy} onChoose={recovery.startRecovery} />
      </ScreenScrollView>
      <OperationBar {...recovery} failureMessage="Nothing was restored.">
        {/* A retry that opens the ledger unmounts this screen. */}
        <FieldMessage message={retry.isSuccess ? 'It still can’t be opened.' : undefined} />
        <Button label="Try again" isBusy={isBusy} onPress={() => retry.mutate()} />
      </OperationBar>
    </Screen>
  );
}
