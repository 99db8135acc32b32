import type { FileLocation } from '@/platform/file-storage';
import type { Game } from '@/schemas/game';

import type { PhotoFile } from '../backups/serialize-payload';
import type { FileOperation } from '../operation';

/** Returns the name under which `photo` is stored in `photos`. No file is ever overwritten. */
async function stagePhoto(operation: FileOperation, photo: PhotoFile): Promise<string> {
  const { files } = operation;
  const destination: FileLocation = { directory: 'photos', name: photo.fileName };
  const base64 = await files.readBase64(photo.location);
  if ((await files.getByteCount(destination)) !== null) {
    if ((await files.readBase64(destination)) === base64) return destination.name;
    destination.name = `${operation.generateId()}.jpg`;
  }

  // The extracted file is copied, so that a failed restore can be retried from the same preview.
  const copy: FileLocation = { directory: 'temporary', name: `${photo.location.name}.partial` };
  await files.writeBase64(copy, base64);
  await files.moveFile(copy, destination);
  return destination.name;
}

/** Stores the `photos` that `games` reference, and returns the games with the stored names. */
export async function stagePhotos(
  operation: FileOperation,
  games: Game[],
  photos: PhotoFile[],
): Promise<Game[]> {
  const photosByName = new Map(photos.map((photo) => [photo.fileName, photo]));
  const stagedGames: Game[] = [];
  for (const [index, game] of games.entries()) {
    await operation.reportProgress('Restoring photos', index / games.length);
    const photo = game.photoPath === null ? undefined : photosByName.get(game.photoPath);
    stagedGames.push(photo ? { ...game, photoPath: await stagePhoto(operation, photo) } : game);
  }
  return stagedGames;
}
