import { File, Paths } from 'expo-file-system';

import { fileStorage } from '@/platform/expo/file-storage';
import { deleteAllFiles } from '@test/helpers/expo-files';

const BACKUP = { directory: 'backups', name: 'Ledger 100% #1.json' } as const;
const STAGED = { directory: 'temporary', name: 'staged' } as const;

async function readAllBytes(location) {
  return [...(await fileStorage.readBytes(location, 0, 100))];
}

beforeEach(deleteAllFiles);
afterEach(() => jest.restoreAllMocks());

test('a new device lists no files', async () => {
  expect(await fileStorage.listFiles('photos')).toEqual([]);
});

test('lists a file under the name it was given', async () => {
  await fileStorage.writeBytes(BACKUP, Uint8Array.of(1, 2));
  expect(await fileStorage.listFiles('backups')).toEqual([{ name: BACKUP.name, byteCount: 2 }]);
});

test('getUri creates no directory', () => {
  fileStorage.getUri(BACKUP);
  expect(Paths.document.list()).toEqual([]);
});

test('only temporary files are in the cache', () => {
  expect(fileStorage.getUri(STAGED)).toBe(`${Paths.cache.uri}temporary/staged`);
  expect(fileStorage.getUri(BACKUP)).toContain(`${Paths.document.uri}backups/`);
});

test('writeBytes replaces a longer file', async () => {
  await fileStorage.writeBytes(BACKUP, Uint8Array.of(1, 2, 3));
  await fileStorage.writeBytes(BACKUP, Uint8Array.of(9));
  expect(await readAllBytes(BACKUP)).toEqual([9]);
});

test('readBytes reads across appended chunks and stops at the end', async () => {
  await fileStorage.writeBytes(BACKUP, Uint8Array.of(1, 2));
  await fileStorage.appendBytes(BACKUP, Uint8Array.of(3, 4));
  expect([...(await fileStorage.readBytes(BACKUP, 1, 10))]).toEqual([2, 3, 4]);
});

test('appendBytes rejects a missing file on both platforms', async () => {
  await expect(fileStorage.appendBytes(BACKUP, Uint8Array.of(1))).rejects.toThrow('does not exist');
});

test('a short write rejects', async () => {
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes() {}, close() {} });
  await expect(fileStorage.writeBytes(BACKUP, Uint8Array.of(1))).rejects.toThrow('expected 1');
});

test('a failed write closes its handle', async () => {
  const close = jest.fn();
  const writeBytes = () => {
    throw new Error('ENOSPC');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close });
  await expect(fileStorage.writeBytes(BACKUP, Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(close).toHaveBeenCalled();
});

test.each(['AQ==', 'AQI=', 'AQID'])('base64 %s survives a round trip', async (base64) => {
  await fileStorage.writeBase64(BACKUP, base64);
  expect(await fileStorage.readBase64(BACKUP)).toBe(base64);
});

test('writeBase64 rejects text from which the decoder skips characters', async () => {
  await expect(fileStorage.writeBase64(BACKUP, 'AQ****ID')).rejects.toThrow();
});

test('moveFile moves a file out of the cache', async () => {
  await fileStorage.writeBytes(STAGED, Uint8Array.of(1));
  await fileStorage.moveFile(STAGED, BACKUP);
  expect(await fileStorage.getByteCount(STAGED)).toBeNull();
  expect(await readAllBytes(BACKUP)).toEqual([1]);
});

test('moveFile never overwrites', async () => {
  await fileStorage.writeBytes(STAGED, Uint8Array.of(1));
  await fileStorage.writeBytes(BACKUP, Uint8Array.of(2));
  await expect(fileStorage.moveFile(STAGED, BACKUP)).rejects.toThrow();
  expect(await readAllBytes(BACKUP)).toEqual([2]);
});

test('deleteFile ignores a missing file', async () => {
  await expect(fileStorage.deleteFile(BACKUP)).resolves.toBeUndefined();
});
