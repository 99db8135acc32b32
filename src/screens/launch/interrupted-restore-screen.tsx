import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

import { OperationBar } from '@/components/backups/operation-bar';
import { StatusCard } from '@/components/backups/status-card';
import { CheckpointComparison } from '@/components/launch/checkpoint-comparison';
import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFileQuery } from '@/hooks/use-file-query';
import { useLedgerMutation } from '@/hooks/use-ledger-mutation';
import { useProgress } from '@/hooks/use-progress';
import type { FileLocation } from '@/platform/file-storage';
import { compareCheckpoint } from '@/services/launch/compare-checkpoint';
import { keepCurrentLedger, type InterruptedRestore } from '@/services/launch/launch-app';
import { undoRestore } from '@/services/restore/restore-backup';

interface InterruptedRestoreScreenProps {
  restore: InterruptedRestore;
  onResolve: () => void;
}

export function InterruptedRestoreScreen({
  restore,
  onResolve,
}: InterruptedRestoreScreenProps): ReactElement {
  const { checkpoint, hasCompleted } = restore;
  const comparison = useFileQuery('checkpointComparison', checkpoint, compareCheckpoint);
  const [progress, trackProgress] = useProgress();
  const resolution = useLedgerMutation<FileLocation | null>(
    (context, chosenCheckpoint) =>
      chosenCheckpoint
        ? trackProgress((onProgress) => undoRestore(context, chosenCheckpoint, onProgress))
        : keepCurrentLedger(context, restore),
    { onSuccess: onResolve, showsErrorInline: true },
  );

  const noun = restore.kind === 'import' ? 'import' : 'restore';
  return (
    <Screen>
      <ScreenHeader title="Recovery" />
      <ScreenScrollView>
        <StatusCard
          tone="warning"
          icon={LifeBuoy}
          title={`The ${noun} was interrupted`}
          message={
            hasCompleted
              ? 'It had already completed, so your ledger holds all of its changes.'
              : 'It did not complete, so your ledger is exactly as it was before.'
          }
        />
        {checkpoint && <CheckpointComparison {...comparison} />}
      </ScreenScrollView>
      <OperationBar
        progress={progress}
        error={resolution.error}
        failureMessage="Nothing was changed."
      >
        {checkpoint && (
          <Button
            label="Go back to the checkpoint"
            variant="outline"
            disabled={!comparison.query.isSuccess || resolution.isPending}
            onPress={() => resolution.mutate(checkpoint)}
          />
        )}
        <Button
          label="Keep current data"
          isBusy={resolution.isPending}
          onPress={() => resolution.mutate(null)}
        />
      </OperationBar>
    </Screen>
  );
}
