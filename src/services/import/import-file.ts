import type { ImportSource } from '@/lib/import/import-source';
import { planImport, type ImportPlan } from '@/lib/import/plan-import';
import type { ProgressListener, ProgressOptions } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';

import { readLedger } from '../backups/read-ledger';
import { runOperation } from '../operation';
import { applyLedgerChanges, type RestoreResult } from '../restore/apply-ledger-changes';
import type { ServiceContext } from '../service-context';
import { readImportFile } from './read-import-file';

export interface ImportPreview extends Pick<ImportPlan, 'counts' | 'findings'> {
  source: ImportSource;
  hasChanges: boolean;
}

/** Changes nothing. Returns 'backup' for a file that belongs to `previewRestore`. */
export function previewImport(
  context: ServiceContext,
  location: FileLocation,
  options: ProgressOptions = {},
): Promise<ImportPreview | 'backup'> {
  return runOperation(context, options, async (operation) => {
    const source = await readImportFile(operation, location);
    if (source === 'backup') return source;

    const ledger = await readLedger(operation);
    const { changes, counts, findings } = await planImport(operation, source, ledger);
    const hasChanges = Object.values(changes).some((records) => records.length > 0);
    return { source, counts, findings, hasChanges };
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
