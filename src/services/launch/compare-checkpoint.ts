import { createProgressReporter, type ProgressOptions } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { selectLedgerCounts } from '@/repositories/record-counts';
import type { LedgerCounts } from '@/schemas/backup';

import { readBackup, releaseBackup } from '../backups/read-backup';
import type { ServiceContext } from '../service-context';

export interface CheckpointCounts {
  currentCounts: LedgerCounts;
  checkpointCounts: LedgerCounts;
}

/** Verifies `checkpoint` before it is offered. It takes no lock, so the user need not wait for it. */
export async function compareCheckpoint(
  context: ServiceContext,
  checkpoint: FileLocation,
  options: ProgressOptions,
): Promise<CheckpointCounts> {
  const backup = await readBackup({ ...context, ...createProgressReporter(options) }, checkpoint);
  await releaseBackup(context, backup);
  return {
    currentCounts: await selectLedgerCounts(context.database),
    checkpointCounts: backup.header.counts,
  };
}
