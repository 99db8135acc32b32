import { AppError } from '@/lib/errors';
import type { FileLocation } from '@/platform/file-storage';
import { selectPhotoPaths } from '@/repositories/game-catalog';

import { runCleanup } from '../file-cleanup';
import { requestPhotoCleanup } from '../photo-cleanup';
import type { ServiceContext } from '../service-context';
import { assertPhotosWithinLimit } from './photo-limit';

/** Rejects if the picked `photo` cannot become the photo of the game (null for a new game). */
export async function assertPhotoStorable(
  context: ServiceContext,
  gameId: string | null,
  photo: FileLocation,
): Promise<void> {
  const byteCount = await context.files.getByteCount(photo);
  if (byteCount === null) {
    throw new AppError(`Picked photo ${photo.name} does not exist`, {
      userMessage: 'This photo is no longer available. Please add it again.',
    });
  }
  const photoPaths = await selectPhotoPaths(context.database);
  if (gameId !== null) photoPaths.delete(gameId);
  const incomingPhotos = [{ name: photo.name, byteCount }];
  await assertPhotosWithinLimit(context, [...photoPaths.values(), photo.name], incomingPhotos);
}

/**
 * Calls `writeGame` with the file name of `photo`. A picked photo first moves to the photos
 * directory under a new name, and moves back if `writeGame` fails, so that the form can retry.
 */
export async function writeWithPhoto<Result>(
  context: ServiceContext,
  gameId: string | null,
  photo: FileLocation | null,
  writeGame: (photoPath: string | null) => Promise<Result>,
): Promise<Result> {
  if (photo === null || photo.directory === 'photos') return writeGame(photo?.name ?? null);

  await assertPhotoStorable(context, gameId, photo);
  const destination: FileLocation = { directory: 'photos', name: `${context.generateId()}.jpg` };
  await requestPhotoCleanup(context.files);
  await context.files.moveFile(photo, destination);
  try {
    return await writeGame(destination.name);
  } catch (error) {
    await runCleanup(() => context.files.moveFile(destination, photo));
    throw error;
  }
}

/** Never rejects: the game is already saved, and an unreferenced file only takes up space. */
export async function deletePhotoIfUnreferenced(
  { database, files }: ServiceContext,
  photoPath: string | null,
): Promise<void> {
  if (photoPath === null) return;
  await runCleanup(async () => {
    // Games from a backup file can share one photo.
    const referencedPaths = new Set((await selectPhotoPaths(database)).values());
    if (referencedPaths.has(photoPath)) return;
    await files.deleteFile({ directory: 'photos', name: photoPath });
  });
}
