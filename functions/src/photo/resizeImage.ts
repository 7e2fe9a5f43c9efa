import sharp from 'sharp';

import type { RgbImage } from './imageGuard';

/** Stretches `image` to exactly `width` by `height` pixels. */
export async function resizeImage(image: RgbImage, width: number, height: number): Promise<RgbImage> {
  const pixels = await sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { pixels, width, height };
}
