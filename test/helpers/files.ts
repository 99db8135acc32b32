import type { FileLocation, StorageDirectory } from '@/platform/file-storage';
import type { ServiceContext } from '@/services/service-context';

import { generateTestId } from './test-context';

type FileOwner = Pick<ServiceContext, 'files'>;

export async function readFile({ files }: FileOwner, location: FileLocation) {
  return Buffer.from(await files.readBase64(location), 'base64');
}

export async function listFileNames({ files }: FileOwner, directory: StorageDirectory) {
  return (await files.listFiles(directory)).map(({ name }) => name).sort();
}

/** Writes a file as the file picker does. */
export async function writePickedFile({ files }: FileOwner, content: Uint8Array | string) {
  const location: FileLocation = { directory: 'temporary', name: generateTestId() };
  await files.writeBytes(location, Buffer.from(content));
  return location;
}

/** Writes a file as the photo picker does. */
export async function writePickedPhoto({ files }: FileOwner, byteCount = 10) {
  const photo: FileLocation = { directory: 'temporary', name: `${generateTestId()}.jpg` };
  await files.writeBytes(photo, new Uint8Array(byteCount));
  return photo;
}
