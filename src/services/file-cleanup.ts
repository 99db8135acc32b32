import type { FileLocation, FileStorage, StorageDirectory } from '@/platform/file-storage';
import { selectUnreferencedFileNames } from '@/repositories/file-references';

import type { ServiceContext } from './service-context';

/**
 * Runs cleanup whose failure must not change the outcome that the user sees. Whatever it leaves
 * behind only occupies storage, and a later launch or restore removes it.
 */
export async function runCleanup(cleanUp: () => Promise<void>): Promise<void> {
  await cleanUp().catch(() => undefined);
}

export function deleteFilesQuietly(files: FileStorage, locations: FileLocation[]): Promise<void> {
  return runCleanup(async () => {
    for (const location of locations) await files.deleteFile(location);
  });
}

/** Deletes the files in `directory` that neither a game nor a stored draft names. */
export function deleteUnreferencedFiles(
  { database, files }: ServiceContext,
  directory: Extract<StorageDirectory, 'photos' | 'temporary'>,
): Promise<void> {
  return runCleanup(async () => {
    const fileNames = (await files.listFiles(directory)).map(({ name }) => name);
    if (fileNames.length === 0) return;
    for (const name of await selectUnreferencedFileNames(database, fileNames)) {
      await files.deleteFile({ directory, name });
    }
  });
}
