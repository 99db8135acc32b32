import { createQuarantinePrefix } from '@/lib/backup/file-names';
import { createProgressReporter, type ProgressListener } from '@/lib/progress';
import type { FileLocation } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';

import { readBackup, releaseBackup, type VerifiedBackup } from '../backups/read-backup';
import { runCleanup } from '../file-cleanup';
import { runOperation } from '../operation';
import { commitChanges } from '../restore/commit-changes';
import { deleteAllRestoreFlags, writeRestoreFlag } from '../restore/restore-flags';
import { createServiceContext, type ServiceContext } from '../service-context';
import { closeLedger } from './launch-app';

type LedgerContent = Pick<VerifiedBackup, 'records' | 'photos'>;

const EMPTY_LEDGER: LedgerContent = {
  records: { games: [], players: [], plays: [], revisions: [] },
  photos: [],
};

/** The database moves first, so a database that is still in use never lacks its photos. */
async function quarantineLedger(platform: CorePlatform, prefix: string): Promise<void> {
  await platform.databaseFile.moveToQuarantine(prefix);
  for (const { name } of await platform.files.listFiles('photos')) {
    await platform.files.moveFile(
      { directory: 'photos', name },
      { directory: 'quarantine', name: `${prefix}-${name}` },
    );
  }
}

async function replaceDatabase(
  platform: CorePlatform,
  { records, photos }: LedgerContent,
  onProgress?: ProgressListener,
): Promise<ServiceContext> {
  const restoreId = createQuarantinePrefix(platform.getCurrentTime(), platform.generateId());
  await writeRestoreFlag(platform.files, restoreId);
  await quarantineLedger(platform, restoreId);

  const context = await createServiceContext(platform);
  try {
    await runOperation(context, { onProgress }, (operation) =>
      commitChanges(operation, { restoreId, replacesLedger: false, changes: records, photos }),
    );
  } catch (error) {
    await closeLedger(context);
    throw error;
  }
  await runCleanup(() => deleteAllRestoreFlags(platform.files, restoreId));
  return context;
}

/**
 * Replaces a closed, unreadable database with the backup at `location`, or with an empty ledger if
 * `location` is null. No checkpoint can be read from it, so it and its photos are quarantined.
 */
export async function recoverLedger(
  platform: CorePlatform,
  location: FileLocation | null,
  onProgress?: ProgressListener,
): Promise<ServiceContext> {
  const operation = { ...platform, ...createProgressReporter({ onProgress }) };
  const content = location ? await readBackup(operation, location) : EMPTY_LEDGER;
  try {
    return await replaceDatabase(platform, content, onProgress);
  } finally {
    await releaseBackup(platform, content);
  }
}
