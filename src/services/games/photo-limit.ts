import { AppError } from '@/lib/errors';
import type { FileEntry } from '@/platform/file-storage';
import { LIMITS } from '@/schemas/limits';

import type { ServiceContext } from '../service-context';

/**
 * Rejects a change after which the ledger's photos would be too large to back up.
 * `photoPaths` are all the file names that games will reference after the change, and
 * `incomingPhotos` gives the sizes of those that are not in the photos directory yet.
 */
export async function assertPhotosWithinLimit(
  { files }: ServiceContext,
  photoPaths: Iterable<string>,
  incomingPhotos: FileEntry[],
): Promise<void> {
  const photos = [...incomingPhotos, ...(await files.listFiles('photos'))];
  const byteCounts = new Map(photos.map(({ name, byteCount }) => [name, byteCount]));
  let totalByteCount = 0;
  for (const photoPath of new Set(photoPaths)) totalByteCount += byteCounts.get(photoPath) ?? 0;
  if (totalByteCount <= LIMITS.totalPhotoBytes) return;

  throw new AppError(`Photos total ${totalByteCount} bytes, limit is ${LIMITS.totalPhotoBytes}`, {
    userMessage:
      `Your photos would take more than ${LIMITS.totalPhotoBytes / 1e6} MB, which is the most ` +
      'a backup can hold. Remove some game photos first.',
  });
}
