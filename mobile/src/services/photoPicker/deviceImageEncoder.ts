import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './photoPicker';

const JPEG_QUALITY = 0.85;

/**
 * Downsizes the image at `uri` and encodes its pixels again, which drops the location and all other
 * metadata. The library also writes the result to `cachedUri`.
 */
export async function encodePhoto(
  uri: string,
  maxSidePixels: number,
): Promise<{ photo: Photo; cachedUri: string }> {
  const context = ImageManipulator.manipulate(uri);
  // Only the rendered image has the size that results from the EXIF orientation.
  const original = await context.renderAsync();
  const scale = maxSidePixels / Math.max(original.width, original.height);
  if (scale < 1) context.resize({ width: Math.floor(original.width * scale) });
  const resized = await context.renderAsync();
  const {
    uri: cachedUri,
    base64,
    width,
    height,
  } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  // A camera bitmap takes tens of megabytes that the garbage collector does not see.
  for (const sharedObject of [original, resized, context]) sharedObject.release();

  if (base64 === undefined) throw new Error('saveAsync returned no base64 data');
  return { photo: { base64, width, height }, cachedUri };
}
