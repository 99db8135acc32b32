import { countRecords, hasRecords } from '@/lib/backup/count-records';
import type { RecordCounts } from '@/lib/backup/format-backup';
import { getRetainedRecords } from '@/lib/merge/merge-by-update-time';
import type { MergeConflict } from '@/lib/merge/merge-conflict';
import { planMerge } from '@/lib/merge/plan-merge';
import type { ProgressOptions } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import type { LedgerCounts } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

import { listGamePhotos } from '../backups/game-photos';
import { readBackup, releaseBackup, type VerifiedBackup } from '../backups/read-backup';
import { readLedger } from '../backups/read-ledger';
import { runOperation, type Operation } from '../operation';
import type { ServiceContext } from '../service-context';

export interface RestorePreview {
  backup: VerifiedBackup;
  localCounts: LedgerCounts;
  conflicts: MergeConflict[];
  /** The records that a merge would add. */
  addedCounts: RecordCounts;
  /** The local records that a replace would remove. */
  removedCounts: RecordCounts;
  hasMergeChanges: boolean;
}

function countExclusiveRecords(records: LedgerRecords, others: LedgerRecords): RecordCounts {
  return {
    games: getRetainedRecords(records.games, others.games).length,
    players: getRetainedRecords(records.players, others.players).length,
    plays: getRetainedRecords(records.plays, others.plays).length,
  };
}

async function compareWithLedger(
  operation: Operation,
  backup: VerifiedBackup,
): Promise<RestorePreview> {
  const { files } = operation;
  const ledger = await readLedger(operation);
  const { changes, conflicts } = await planMerge(operation, ledger, backup.records);
  return {
    backup,
    localCounts: countRecords({ ...ledger, photos: await listGamePhotos(files, ledger.games) }),
    conflicts,
    addedCounts: countExclusiveRecords(changes, ledger),
    removedCounts: countExclusiveRecords(ledger, backup.records),
    hasMergeChanges: hasRecords(changes),
  };
}

/** Changes nothing. The caller passes the result's `backup` to `releaseBackup` when it is done. */
export function previewRestore(
  context: ServiceContext,
  location: FileLocation,
  options: ProgressOptions = {},
): Promise<RestorePreview> {
  return runOperation(context, options, async (operation) => {
    const backup = await readBackup(operation, location);
    try {
      return await compareWithLedger(operation, backup);
    } catch (error) {
      await releaseBackup(operation, backup);
      throw error;
    }
  });
}
