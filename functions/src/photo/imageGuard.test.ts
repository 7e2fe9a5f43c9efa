import { MAX_PHOTO_BYTE_COUNT } from '@dayring/core/photo/photoUpload';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { decodePhoto } from './imageGuard';

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0]);

function createImage(width = 200, height = 100, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('a valid photo', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('decodes %s within the side limit', async (format) => {
    const image = await decodePhoto(await createImage().toFormat(format).toBuffer(), 100);

    expect(image).toMatchObject({ width: 100, height: 50 });
  });

  it('applies the EXIF orientation', async () => {
    const bytes = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await decodePhoto(bytes, 500)).toMatchObject({ width: 100, height: 200 });
  });

  it.each(['b-w', 'cmyk'])('converts the %s colour space to RGB', async (colorSpace) => {
    const { pixels } = await decodePhoto(
      await createImage().toColourspace(colorSpace).jpeg().toBuffer(),
      500,
    );

    expect(pixels).toHaveLength(200 * 100 * 3);
  });

  it('puts transparent pixels on white', async () => {
    const { pixels } = await decodePhoto(await createImage(40, 40, 'transparent').png().toBuffer(), 500);

    expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
  });
});

describe('a refused file', () => {
  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not a photo')],
    ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
    ['a JPEG signature before garbage', async () => Buffer.from('ffd8ffe000000000', 'hex')],
    ['a truncated JPEG', async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1000)],
    ['a one-pixel strip', () => createImage(5000, 1).png().toBuffer()],
  ])('is unreadable when it is %s', async (_case, createBytes) => {
    await expect(decodePhoto(await createBytes(), 500)).rejects.toMatchObject({ refusal: 'photoUnreadable' });
  });

  it('is too large over the byte limit', async () => {
    await expect(decodePhoto(Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1), 500)).rejects.toMatchObject({
      refusal: 'photoTooLarge',
    });
  });

  it('is too large when its header alone declares too many pixels', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const frameOffset = bytes.indexOf(START_OF_FRAME_MARKER);
    bytes.writeUInt16BE(60_000, frameOffset + 5);
    bytes.writeUInt16BE(60_000, frameOffset + 7);

    await expect(decodePhoto(bytes, 500)).rejects.toMatchObject({ refusal: 'photoTooLarge' });
  });
});
