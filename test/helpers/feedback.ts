import {
  createFakeFeedbackSender,
  type FeedbackOutcome,
} from '@dev/stand-ins/fake-feedback-sender';
import { createMemoryFileStorage } from '@dev/stand-ins/memory-file-storage';

import { generateTestId } from './test-context';

export const JPEG_BASE64 = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 0xff, 0xd9]).toString(
  'base64',
);
export const DIAGNOSTICS = { appVersion: '1.0.0', os: 'Android 16', deviceModel: 'Pixel 9' };

/** A picker whose user always chooses an image with the content `JPEG_BASE64`. */
export function createScreenshotPicker(files) {
  return {
    async pickPhoto() {
      const photo = { directory: 'temporary', name: `${generateTestId()}.jpg` } as const;
      await files.writeBase64(photo, JPEG_BASE64);
      return { status: 'picked', photo } as const;
    },
    getPendingPhoto: async () => null,
  };
}

export function createFeedbackContext(outcome: FeedbackOutcome = 'success') {
  const files = createMemoryFileStorage();
  return {
    files,
    photoPicker: createScreenshotPicker(files),
    feedbackSender: createFakeFeedbackSender(outcome),
    getDiagnostics: () => DIAGNOSTICS,
  };
}
