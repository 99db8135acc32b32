import { File, FileMode, type FileHandle } from 'expo-file-system';

import { getDecodedByteCount } from '@/lib/base64';

import type { FileStorage } from '../file-storage';
import { deleteIfPresent, ensureDirectory, getFile, getUri } from './file-paths';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

function assertByteCount(file: File, expectedByteCount: number): void {
  if (file.size !== expectedByteCount) {
    throw new Error(`File ${file.name} has ${file.size} bytes; expected ${expectedByteCount}`);
  }
}

/** Unlike `File.write`, a handle reports a full disk as an ordinary error on both platforms. */
function appendToFile(file: File, bytes: Uint8Array): void {
  if (!file.exists) throw new Error(`File ${file.name} does not exist`);
  const expectedByteCount = file.size + bytes.length;
  withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  assertByteCount(file, expectedByteCount);
}

export const fileStorage: FileStorage = {
  listFiles: async (directory) =>
    ensureDirectory(directory)
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, byteCount: file.size })),
  async getByteCount(location) {
    const file = getFile(location);
    return file.exists ? file.size : null;
  },
  readBytes: async (location, offset, byteCount) =>
    withHandle(getFile(location), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    }),
  readBase64: async (location) => getFile(location).base64(),
  async writeBytes(location, bytes) {
    const file = getFile(location);
    file.create({ overwrite: true });
    appendToFile(file, bytes);
  },
  appendBytes: async (location, bytes) => appendToFile(getFile(location), bytes),
  async writeBase64(location, base64) {
    const file = getFile(location);
    file.write(base64, { encoding: 'base64' });
    assertByteCount(file, getDecodedByteCount(base64));
  },
  moveFile: async (source, destination) => getFile(source).move(getFile(destination)),
  deleteFile: async (location) => deleteIfPresent(getFile(location)),
  getUri,
};
