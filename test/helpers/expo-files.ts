import { Directory, File, Paths } from 'expo-file-system';

/** Empties the in-memory file system that jest-expo provides. */
export function deleteAllFiles() {
  for (const directory of [Paths.document, Paths.cache]) {
    for (const entry of directory.list()) entry.delete();
  }
}

/** Writes a file as a native module would, outside the app's own directories. */
export function writeNativeFile(rootDirectory: Directory, relativePath: string, content: string) {
  const file = new File(rootDirectory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}
