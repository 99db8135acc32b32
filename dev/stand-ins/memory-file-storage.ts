import type { FileLocation, FileStorage } from '@/platform/file-storage';

function toPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

export function createMemoryFileStorage(): FileStorage {
  const contents = new Map<string, Buffer>();

  function getContent(location: FileLocation): Buffer {
    const content = contents.get(toPath(location));
    if (!content) throw new Error(`File ${toPath(location)} does not exist`);
    return content;
  }

  return {
    listFiles: async (directory) =>
      [...contents]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, content]) => ({
          name: path.slice(directory.length + 1),
          byteCount: content.length,
        })),
    getByteCount: async (location) => contents.get(toPath(location))?.length ?? null,
    readBytes: async (location, offset, byteCount) =>
      new Uint8Array(getContent(location).subarray(offset, offset + byteCount)),
    readBase64: async (location) => getContent(location).toString('base64'),
    async writeBytes(location, bytes) {
      contents.set(toPath(location), Buffer.from(bytes));
    },
    async appendBytes(location, bytes) {
      contents.set(toPath(location), Buffer.concat([getContent(location), bytes]));
    },
    async writeBase64(location, base64) {
      contents.set(toPath(location), Buffer.from(base64, 'base64'));
    },
    async moveFile(source, destination) {
      if (contents.has(toPath(destination))) throw new Error(`File ${toPath(destination)} exists`);
      contents.set(toPath(destination), getContent(source));
      contents.delete(toPath(source));
    },
    async deleteFile(location) {
      contents.delete(toPath(location));
    },
    getUri: (location) => `file:///${toPath(location)}`,
  };
}
