import { createBackupName, getRestoreKind, type RestoreKind } from '@/lib/backup/file-names';
import type { ProgressListener } from '@/lib/progress';
import { compareStrings } from '@/lib/text';
import type { FileLocation } from '@/platform/file-storage';
import type { CorePlatform } from '@/platform/platform-services';
import type { BackupHeader } from '@/schemas/backup';

import { runOperation } from '../operation';
import type { ServiceContext } from '../service-context';
import { readStoredHeader } from './backup-header';
import { readLedger } from './read-ledger';
import { writeBackup, type WrittenBackup } from './write-backup';

export interface StoredBackup {
  location: FileLocation;
  byteCount: number;
  /** Null if the start of the file is damaged. */
  header: BackupHeader | null;
  /** For a checkpoint, the kind of restore that it preceded. */
  restoreKind: RestoreKind | null;
}

function toSortKey({ header, location }: StoredBackup): string {
  return `${header?.createdAt ?? ''} ${location.name}`;
}

/** Returns the files of `directories`, newest first. It needs no database. */
export async function listStoredBackups(
  { files }: CorePlatform,
  ...directories: ('backups' | 'checkpoints')[]
): Promise<StoredBackup[]> {
  const backups: StoredBackup[] = [];
  for (const directory of directories) {
    for (const { name, byteCount } of await files.listFiles(directory)) {
      const location = { directory, name };
      const header = await readStoredHeader(files, location);
      backups.push({ location, byteCount, header, restoreKind: getRestoreKind(name) });
    }
  }
  return backups.sort((first, second) => compareStrings(toSortKey(second), toSortKey(first)));
}

export function createBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  return runOperation(context, { onProgress }, async (operation) => {
    const name = createBackupName(operation.getCurrentTime(), operation.generateId());
    return writeBackup(operation, await readLedger(operation), { directory: 'backups', name });
  });
}

export function deleteBackup(context: ServiceContext, location: FileLocation): Promise<void> {
  return runOperation(context, {}, ({ files }) => files.deleteFile(location));
}
