import type { FileLocation, FileStorage } from '@/platform/file-storage';

import { deleteUnreferencedFiles, runCleanup } from './file-cleanup';
import type { ServiceContext } from './service-context';

/** Listing the photos costs a native call each, so a launch does it only if this file exists. */
const REQUEST_FLAG: FileLocation = { directory: 'state', name: 'photo-cleanup' };

/** Call it before a change that would leave an unreferenced photo if the app were killed. */
export function requestPhotoCleanup(files: FileStorage): Promise<void> {
  return runCleanup(() => files.writeBytes(REQUEST_FLAG, new Uint8Array()));
}

export function runRequestedPhotoCleanup(context: ServiceContext): Promise<void> {
  return runCleanup(async () => {
    if ((await context.files.getByteCount(REQUEST_FLAG)) === null) return;
    await deleteUnreferencedFiles(context, 'photos');
    await context.files.deleteFile(REQUEST_FLAG);
  });
}
