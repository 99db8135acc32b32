import { createCheckpointName, type RestoreKind } from '@/lib/backup/file-names';
import { getRetainedRecords } from '@/lib/merge/merge-by-update-time';
import type { ProgressListener } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import { LAST_RESTORE_SETTING, type LedgerCounts } from '@/schemas/backup';
import type { LedgerRecords } from '@/schemas/ledger';

import type { VerifiedBackup } from '../backups/read-backup';
import { readLedger } from '../backups/read-ledger';
import { writeBackup } from '../backups/write-backup';
import { deleteUnreferencedFiles, runCleanup } from '../file-cleanup';
import { assertPhotosWithinLimit } from '../games/photo-limit';
import { runOperation, type Operation } from '../operation';
import type { ServiceContext } from '../service-context';
import { getSetting } from '../settings';
import { commitChanges } from './commit-changes';
import { pruneCheckpoints } from './prune-checkpoints';
import { deleteAllRestoreFlags, deleteRestoreFlag, writeRestoreFlag } from './restore-flags';

export interface RestoreRequest {
  kind: RestoreKind;
  /**
   * Returns the games and players to upsert, and the revisions to append with their plays. For a
   * replace or an undo they become the whole ledger. It runs under the lock, on the current ledger.
   */
  planChanges(ledger: LedgerRecords, operation: Operation): LedgerRecords | Promise<LedgerRecords>;
  /** The backup that supplies the photos of the changed games. */
  source?: VerifiedBackup;
}

export interface RestoreResult {
  kind: RestoreKind;
  checkpoint: FileLocation;
  countsBefore: LedgerCounts;
  countsAfter: LedgerCounts;
}

/** Deletes the flag, the checkpoint and the staged photos, unless the transaction was committed. */
async function cleanUpFailedRestore(operation: Operation, checkpoint: FileLocation): Promise<void> {
  if ((await getSetting(operation, LAST_RESTORE_SETTING)) === checkpoint.name) return;
  await deleteRestoreFlag(operation.files, checkpoint.name);
  await operation.files.deleteFile(checkpoint);
  await deleteUnreferencedFiles(operation, 'photos');
}

/** `applyLedgerChanges` for a caller that already holds the lock. */
export async function runRestore(
  operation: Operation,
  { kind, planChanges, source }: RestoreRequest,
): Promise<RestoreResult> {
  const { files } = operation;
  const replacesLedger = kind === 'replace' || kind === 'undo';
  const photos = source?.photos ?? [];
  const ledger = await readLedger(operation);
  const changes = await planChanges(ledger, operation);
  const retainedGames = replacesLedger ? [] : getRetainedRecords(ledger.games, changes.games);
  await assertPhotosWithinLimit(
    operation,
    [...retainedGames, ...changes.games].flatMap(({ photoPath }) => photoPath ?? []),
    photos.map(({ fileName, byteCount }) => ({ name: fileName, byteCount })),
  );

  const restoreId = createCheckpointName(kind, operation.getCurrentTime(), operation.generateId());
  const checkpoint: FileLocation = { directory: 'checkpoints', name: restoreId };
  const { header } = await writeBackup(operation, ledger, checkpoint);

  let countsAfter: LedgerCounts;
  try {
    await writeRestoreFlag(files, restoreId);
    countsAfter = await commitChanges(operation, { restoreId, replacesLedger, changes, photos });
  } catch (error) {
    await runCleanup(() => cleanUpFailedRestore(operation, checkpoint));
    throw error;
  }

  await runCleanup(async () => {
    await deleteAllRestoreFlags(files, restoreId);
    await deleteUnreferencedFiles(operation, 'photos');
    await pruneCheckpoints(operation, [restoreId, source?.location.name]);
  });
  return { kind, checkpoint, countsBefore: header.counts, countsAfter };
}

/**
 * The one pipeline of merge, replace, undo and import: checkpoint, flag, photos, one transaction,
 * cleanup. If it rejects, the ledger is unchanged.
 */
export function applyLedgerChanges(
  context: ServiceContext,
  request: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return runOperation(context, { onProgress }, (operation) => runRestore(operation, request));
}
