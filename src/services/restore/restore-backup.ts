import { planMerge } from '@/lib/merge/plan-merge';
import type { ProgressListener } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';

import { recordExternalBackup } from '../backups/external-backups';
import { readBackup, releaseBackup, type VerifiedBackup } from '../backups/read-backup';
import { runCleanup } from '../file-cleanup';
import { runOperation } from '../operation';
import type { ServiceContext } from '../service-context';
import {
  applyLedgerChanges,
  runRestore,
  type RestoreRequest,
  type RestoreResult,
} from './apply-ledger-changes';

export type RestoreMode = 'merge' | 'replace';

export async function restoreBackup(
  context: ServiceContext,
  backup: VerifiedBackup,
  mode: RestoreMode,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  const request: RestoreRequest = {
    kind: mode,
    source: backup,
    planChanges: async (ledger, operation) =>
      mode === 'merge'
        ? (await planMerge(operation, ledger, backup.records)).changes
        : backup.records,
  };
  const result = await applyLedgerChanges(context, request, onProgress);

  // A picked file that holds every play of the new ledger is itself a backup outside the app.
  const isPickedFile = backup.location.directory === 'temporary';
  if (isPickedFile && result.countsAfter.plays === backup.header.counts.plays) {
    await runCleanup(() => recordExternalBackup(context, backup.header));
  }
  return result;
}

/** An undo is a replace with its own checkpoint, so later plays can be brought back. */
export function undoRestore(
  context: ServiceContext,
  checkpoint: FileLocation,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return runOperation(context, { onProgress }, async (operation) => {
    const source = await readBackup(operation, checkpoint);
    try {
      return await runRestore(operation, {
        kind: 'undo',
        source,
        planChanges: () => source.records,
      });
    } finally {
      await releaseBackup(operation, source);
    }
  });
}
