import { Directory, File, Paths } from 'expo-file-system';

import type { FileLocation, StorageDirectory } from '../file-storage';

/** Returns the directory, and creates it if necessary: the OS may purge the cache at any time. */
export function ensureDirectory(name: StorageDirectory): Directory {
  const directory = new Directory(name === 'temporary' ? Paths.cache : Paths.document, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function getFile({ directory, name }: FileLocation): File {
  return new File(ensureDirectory(directory), name);
}

export function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}
