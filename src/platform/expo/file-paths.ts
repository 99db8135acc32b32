import { Directory, File, Paths } from 'expo-file-system';

import type { FileLocation, StorageDirectory } from '../file-storage';

function getDirectory(name: StorageDirectory): Directory {
  return new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
}

/** Returns the directory, and creates it if necessary: the OS may purge the cache at any time. */
export function ensureDirectory(name: StorageDirectory): Directory {
  const directory = getDirectory(name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function getFile({ directory, name }: FileLocation): File {
  return new File(ensureDirectory(directory), name);
}

/** Does not access the disk, because every cover of a list calls it while rendering. */
export function getUri({ directory, name }: FileLocation): string {
  return new File(getDirectory(directory), name).uri;
}

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}
