import { NewerSchemaError } from '@/database/migrate-database';
import { getRestoreKind, type RestoreKind } from '@/lib/backup/file-names';
import type { FileLocation } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import { selectLedgerCounts } from '@/repositories/record-counts';
import { LAST_RESTORE_SETTING } from '@/schemas/backup';

import { deleteUnreferencedFiles, runCleanup } from '../file-cleanup';
import { runRequestedPhotoCleanup } from '../photo-cleanup';
import { deleteAllRestoreFlags, listFlaggedRestoreIds } from '../restore/restore-flags';
import { createServiceContext, type ServiceContext } from '../service-context';
import { getSetting } from '../settings';

export interface InterruptedRestore {
  restoreId: string;
  /** True if the transaction was committed, and only the cleanup was interrupted. */
  hasCompleted: boolean;
  /** `kind` and `checkpoint` are null for the recovery of an unreadable database. */
  kind: RestoreKind | null;
  checkpoint: FileLocation | null;
}

export type LaunchState =
  | { status: 'ready'; context: ServiceContext }
  | { status: 'interrupted'; context: ServiceContext; restore: InterruptedRestore }
  | { status: 'newerSchema' | 'unreadable'; error: unknown };

async function findInterruptedRestore(context: ServiceContext): Promise<InterruptedRestore | null> {
  const flaggedIds = await listFlaggedRestoreIds(context.files);
  if (flaggedIds[0] === undefined) return null;

  const committedId = await getSetting(context, LAST_RESTORE_SETTING);
  const restoreId = flaggedIds.find((id) => id === committedId) ?? flaggedIds[0];
  const kind = getRestoreKind(restoreId);
  const hasCompleted = restoreId === committedId;
  if (!hasCompleted && flaggedIds.some((id) => getRestoreKind(id) === null)) {
    // An unfinished recovery leaves a new, empty database, which must not pass for the ledger.
    const { games, players } = await selectLedgerCounts(context.database);
    if (games + players === 0) throw new Error('The recovery of the database did not finish');
  }
  const checkpoint: FileLocation | null = kind && { directory: 'checkpoints', name: restoreId };
  return { restoreId, hasCompleted, kind, checkpoint };
}

/** A missing database beside the files of a ledger was lost, and must not be recreated silently. */
async function assertFirstLaunch({ files }: CorePlatform): Promise<void> {
  for (const directory of ['photos', 'backups', 'checkpoints'] as const) {
    const fileCount = (await files.listFiles(directory)).length;
    if (fileCount > 0)
      throw new Error(`The database is empty, but ${directory} has ${fileCount} files`);
  }
}

async function inspectLedger(context: ServiceContext): Promise<LaunchState> {
  const restore = await findInterruptedRestore(context);
  await deleteUnreferencedFiles(context, 'temporary');
  if (restore) return { status: 'interrupted', context, restore };
  await runRequestedPhotoCleanup(context);
  return { status: 'ready', context };
}

/** SQLite opens a file with damaged pages, and reports them only to the query that reads them. */
export function isCorruptionError(error: unknown): boolean {
  return /database disk image is malformed|file is not a database/.test(String(error));
}

/** Closing fails only if the connection is already unusable, which is the goal. */
export function closeLedger(context: ServiceContext): Promise<void> {
  return runCleanup(() => context.database.destroy());
}

/** Opens the ledger and decides what the app shows first. It never rejects. */
export async function launchApp(platform: CorePlatform): Promise<LaunchState> {
  let context: ServiceContext | undefined;
  try {
    context = await createServiceContext(platform, () => assertFirstLaunch(platform));
    return await inspectLedger(context);
  } catch (error) {
    if (context) await closeLedger(context);
    return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable', error };
  }
}

/** Ends an interrupted restore by accepting the ledger as it is. The checkpoint stays listed. */
export async function keepCurrentLedger(
  context: ServiceContext,
  { restoreId }: InterruptedRestore,
): Promise<void> {
  await deleteAllRestoreFlags(context.files, restoreId);
  await deleteUnreferencedFiles(context, 'photos');
}
