import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '@/lib/errors';
import { LIMITS } from '@/schemas/limits';

const JPEG_QUALITY = 0.8;

/** Re-encodes an image as a JPEG in the cache, which drops its metadata. Returns the new URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync().catch((cause: unknown) => {
    context.release();
    throw new AppError(`Image ${sourceUri} cannot be decoded`, {
      userMessage: "That picture can't be opened. Try another one.",
      cause,
    });
  });
  try {
    // `resize` also enlarges, and keeps the aspect ratio only when given a single dimension.
    if (Math.max(image.width, image.height) > LIMITS.photoEdgePixels) {
      const longerEdge = image.width >= image.height ? 'width' : 'height';
      const resizedImage = await context
        .resize({ [longerEdge]: LIMITS.photoEdgePixels })
        .renderAsync();
      image.release();
      image = resizedImage;
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
