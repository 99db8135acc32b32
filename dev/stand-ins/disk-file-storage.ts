import * as fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { STORAGE_DIRECTORIES, type FileLocation, type FileStorage } from '@/platform/file-storage';

/** Files below `rootDirectory`, for measurements in which stored files must not count as memory. */
export function createDiskFileStorage(rootDirectory: string): FileStorage {
  for (const directory of STORAGE_DIRECTORIES) {
    fs.mkdirSync(path.join(rootDirectory, directory), { recursive: true });
  }

  function toPath({ directory, name }: FileLocation): string {
    return path.join(rootDirectory, directory, name);
  }

  return {
    listFiles: async (directory) =>
      fs.readdirSync(path.join(rootDirectory, directory)).map((name) => ({
        name,
        byteCount: fs.statSync(toPath({ directory, name })).size,
      })),
    getByteCount: async (location) =>
      fs.statSync(toPath(location), { throwIfNoEntry: false })?.size ?? null,
    async readBytes(location, offset, byteCount) {
      const descriptor = fs.openSync(toPath(location), 'r');
      try {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    readBase64: async (location) => fs.readFileSync(toPath(location), 'base64'),
    writeBytes: async (location, bytes) => fs.writeFileSync(toPath(location), bytes),
    appendBytes: async (location, bytes) => fs.appendFileSync(toPath(location), bytes),
    writeBase64: async (location, base64) => fs.writeFileSync(toPath(location), base64, 'base64'),
    async moveFile(source, destination) {
      // Unlike a rename, a link fails if the destination exists.
      fs.linkSync(toPath(source), toPath(destination));
      fs.unlinkSync(toPath(source));
    },
    deleteFile: async (location) => fs.rmSync(toPath(location), { force: true }),
    getUri: (location) => pathToFileURL(toPath(location)).href,
  };
}
