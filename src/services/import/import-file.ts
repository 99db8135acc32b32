import { hasRecords } from '@/lib/backup/count-records';
import type { ImportSource } from '@/lib/import/import-source';
import { planImport, type ImportPlan } from '@/lib/import/plan-import';
import type { ProgressListener, ProgressOptions } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';

import { readLedger } from '../backups/read-ledger';
import { deleteFilesQuietly } from '../file-cleanup';
import { runOperation, type Operation } from '../operation';
import { applyLedgerChanges, type RestoreResult } from '../restore/apply-ledger-changes';
import type { ServiceContext } from '../service-context';
import { readImportFile } from './read-import-file';

export interface ImportPreview extends Pick<ImportPlan, 'counts' | 'findings'> {
  source: ImportSource;
  hasChanges: boolean;
}

/** Deletes the picker's copy after reading it, unless the restore preview still needs it. */
async function consumeImportFile(
  operation: Operation,
  location: FileLocation,
): Promise<ImportSource | 'backup'> {
  let source: ImportSource | 'backup' | undefined;
  try {
    source = await readImportFile(operation, location);
    return source;
  } finally {
    if (source !== 'backup') await deleteFilesQuietly(operation.files, [location]);
  }
}

/** Leaves the ledger unchanged. Returns 'backup' for a file that belongs to `previewRestore`. */
export function previewImport(
  context: ServiceContext,
  location: FileLocation,
  options: ProgressOptions = {},
): Promise<ImportPreview | 'backup'> {
  return runOperation(context, options, async (operation) => {
    const source = await consumeImportFile(operation, location);
    if (source === 'backup') return source;

    const ledger = await readLedger(operation);
    const { changes, counts, findings } = await planImport(operation, source, ledger);
    return { source, counts, findings, hasChanges: hasRecords(changes) };
  });
}

/** Plans again under the lock, so edits made since the preview are respected. */
export function importSource(
  context: ServiceContext,
  source: ImportSource,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return applyLedgerChanges(
    context,
    {
      kind: 'import',
      planChanges: async (ledger, operation) =>
        (await planImport(operation, source, ledger)).changes,
    },
    onProgress,
  );
}
