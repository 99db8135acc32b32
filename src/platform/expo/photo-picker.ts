import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { AppError } from '@/lib/errors';

import type { FileLocation } from '../file-storage';
import type { PhotoPicker, PhotoSource } from '../pickers';
import { encodePhoto } from './encode-photo';
import { hasErrorCode } from './error-codes';
import { deleteIfPresent, getFile } from './file-paths';

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const LAUNCH_FAILURE_MESSAGES: Record<PhotoSource, string> = {
  camera: "The camera isn't available. Choose a picture from your library instead.",
  library: "That picture couldn't be loaded from your library. Try another one.",
};

async function launchPicker(source: PhotoSource): Promise<ImagePickerResult | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    return await launch(PICKER_OPTIONS);
  } catch (cause) {
    // On Android 7 to 9, launching the camera also asks for the storage permission.
    if (hasErrorCode(cause, 'ERR_USER_REJECTED_PERMISSIONS')) return 'denied';
    throw new AppError(`The image picker failed for source ${source}`, {
      userMessage: LAUNCH_FAILURE_MESSAGES[source],
      cause,
    });
  }
}

/** Deletes the picker's copy, which can hold the location where the photo was taken. */
async function importPhoto(result: ImagePickerResult): Promise<FileLocation | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;
  try {
    const encodedFile = new File(await encodePhoto(asset.uri));
    // Android ignores a failure of the encoder.
    if (encodedFile.size === 0) throw new Error(`Encoding ${asset.uri} produced an empty file`);
    const location: FileLocation = { directory: 'temporary', name: `${randomUUID()}.jpg` };
    await encodedFile.move(getFile(location));
    return location;
  } finally {
    deleteIfPresent(new File(asset.uri));
  }
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const result = await launchPicker(source);
    if (result === 'denied') return { status: 'denied' };
    const photo = await importPhoto(result);
    return photo ? { status: 'picked', photo } : { status: 'cancelled' };
  },
  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? importPhoto(result) : null;
  },
};
