import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FileLocation, FileStorage } from '@/platform/file-storage';

export interface BrowserFileStorage extends FileStorage {
  writeBlob(location: FileLocation, blob: Blob): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

function toPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Files are blobs. All but those in `temporary` are also kept in IndexedDB, across reloads. */
export async function createBrowserFileStorage(): Promise<BrowserFileStorage> {
  const store = createStore('boxlid-files', 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(location: FileLocation): Blob {
    const blob = blobs.get(toPath(location));
    if (!blob) throw new Error(`File ${toPath(location)} does not exist`);
    return blob;
  }

  async function writeBlob(location: FileLocation, blob: Blob): Promise<void> {
    if (location.directory !== 'temporary') await set(toPath(location), blob, store);
    blobs.set(toPath(location), blob);
  }

  async function deleteFile(location: FileLocation): Promise<void> {
    await del(toPath(location), store);
    blobs.delete(toPath(location));
  }

  return {
    writeBlob,
    deleteFile,
    listFiles: async (directory) =>
      [...blobs]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, blob]) => ({ name: path.slice(directory.length + 1), byteCount: blob.size })),
    getByteCount: async (location) => blobs.get(toPath(location))?.size ?? null,
    readBytes: async (location, offset, byteCount) =>
      new Uint8Array(
        await getBlob(location)
          .slice(offset, offset + byteCount)
          .arrayBuffer(),
      ),
    readBase64: async (location) => encodeBase64(getBlob(location)),
    writeBytes: (location, bytes) => writeBlob(location, new Blob([bytes as BlobPart])),
    appendBytes: async (location, bytes) =>
      writeBlob(location, new Blob([getBlob(location), bytes as BlobPart])),
    writeBase64: async (location, base64) =>
      writeBlob(location, new Blob([Uint8Array.from(atob(base64), (text) => text.charCodeAt(0))])),
    async moveFile(source, destination) {
      if (blobs.has(toPath(destination))) throw new Error(`File ${toPath(destination)} exists`);
      await writeBlob(destination, getBlob(source));
      await deleteFile(source);
    },
    async deleteAllFiles() {
      await clear(store);
      blobs.clear();
    },
    getUri(location) {
      // As on a phone, a missing file has a URI, which fails to load.
      const blob = blobs.get(toPath(location)) ?? new Blob();
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
  };
}
