import { type ApiError, createRefusal } from '@dayring/core/api/apiError';
import {
  MAX_PHOTO_BYTE_COUNT,
  MAX_PHOTO_PIXEL_COUNT,
  type PhotoRefusal,
} from '@dayring/core/photo/photoUpload';
import sharp from 'sharp';

export interface RgbImage {
  /** Three bytes a pixel, row by row. */
  pixels: Buffer;
  width: number;
  height: number;
}

const MIN_SIDE_PIXELS = 32;

// JPEG, PNG and WebP. Other content never reaches libvips, which would also parse SVG and TIFF.
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

// The operation cache of libvips would hold recent photos in memory after their requests end.
sharp.cache(false);

/**
 * Decodes `bytes` to an upright image of at most `maxSidePixels` a side. The byte count, the type and
 * the pixel count are checked from the header first, and a failed check throws a `PhotoRefusal`.
 */
export async function decodePhoto(bytes: Buffer, maxSidePixels: number): Promise<RgbImage> {
  await checkHeader(bytes);
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDecodingRefusal);
  if (Math.min(info.width, info.height) < MIN_SIDE_PIXELS) {
    throw createPhotoRefusal(
      'photoUnreadable',
      `Each side must be at least ${MIN_SIDE_PIXELS} pixels, received ${info.width} x ${info.height}`,
    );
  }
  return { pixels: data, width: info.width, height: info.height };
}

async function checkHeader(bytes: Buffer): Promise<void> {
  if (bytes.length > MAX_PHOTO_BYTE_COUNT) {
    throw createPhotoRefusal(
      'photoTooLarge',
      `A photo must be at most ${MAX_PHOTO_BYTE_COUNT} bytes, received ${bytes.length}`,
    );
  }
  if (!SUPPORTED_SIGNATURE.test(bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw createPhotoRefusal('photoUnreadable', 'A photo must be a JPEG, PNG or WebP file');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwDecodingRefusal);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw createPhotoRefusal(
      'photoTooLarge',
      `A photo must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
}

function throwDecodingRefusal(): never {
  throw createPhotoRefusal('photoUnreadable', 'The image data is corrupt or truncated');
}

function createPhotoRefusal(refusal: PhotoRefusal, message: string): ApiError {
  return createRefusal(refusal, message);
}
