import type { FileLocation, FileStorage } from '@/platform/file-storage';

/**
 * A flag is an empty file whose name holds the id of a running restore, so it cannot be partly
 * written. The id of a restore is the file name of its checkpoint.
 */
const FLAG_SUFFIX = '.restoring';

function getFlagLocation(restoreId: string): FileLocation {
  return { directory: 'state', name: restoreId + FLAG_SUFFIX };
}

export function writeRestoreFlag(files: FileStorage, restoreId: string): Promise<void> {
  return files.writeBytes(getFlagLocation(restoreId), new Uint8Array());
}

export function deleteRestoreFlag(files: FileStorage, restoreId: string): Promise<void> {
  return files.deleteFile(getFlagLocation(restoreId));
}

/** There is more than one if the recovery from an interrupted restore was interrupted too. */
export async function listFlaggedRestoreIds(files: FileStorage): Promise<string[]> {
  return (await files.listFiles('state'))
    .filter(({ name }) => name.endsWith(FLAG_SUFFIX))
    .map(({ name }) => name.slice(0, -FLAG_SUFFIX.length));
}

/** The flag of `finalRestoreId` goes last, so that a kill never leaves only an outdated flag. */
export async function deleteAllRestoreFlags(
  files: FileStorage,
  finalRestoreId: string,
): Promise<void> {
  const otherIds = (await listFlaggedRestoreIds(files)).filter((id) => id !== finalRestoreId);
  for (const restoreId of [...otherIds, finalRestoreId]) await deleteRestoreFlag(files, restoreId);
}
