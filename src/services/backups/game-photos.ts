import { compareStrings } from '@/lib/text';
import type { FileStorage } from '@/platform/file-storage';
import type { Game } from '@/schemas/game';

import type { PhotoFile } from './serialize-payload';

/** Returns the stored photos that `games` reference, by name. An empty file counts as missing. */
export async function listGamePhotos(files: FileStorage, games: Game[]): Promise<PhotoFile[]> {
  const photoPaths = new Set(games.map(({ photoPath }) => photoPath));
  return (await files.listFiles('photos'))
    .filter(({ name, byteCount }) => photoPaths.has(name) && byteCount > 0)
    .sort((first, second) => compareStrings(first.name, second.name))
    .map(({ name, byteCount }) => ({
      fileName: name,
      location: { directory: 'photos', name },
      byteCount,
    }));
}
