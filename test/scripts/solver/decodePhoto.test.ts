import sharp, { type Sharp } from 'sharp';

import type { PhotoPixels } from '@/core/photos/photoSize';
import { decodePhoto } from '@scripts/solver/decodePhoto';

/** Returns a black 60×40 image whose top-left quarter is white. */
function createImage(): Sharp {
  const levels = Uint8Array.from({ length: 60 * 40 }, (_, index) =>
    index % 60 < 30 && index < 60 * 20 ? 255 : 0,
  );
  return sharp(levels, { raw: { width: 60, height: 40, channels: 1 } });
}

function listWhiteCorners({ rgba, widthPx, heightPx }: PhotoPixels): string[] {
  const pixelIndices = {
    topLeft: 0,
    topRight: widthPx - 1,
    bottomLeft: widthPx * (heightPx - 1),
    bottomRight: widthPx * heightPx - 1,
  };
  return Object.entries(pixelIndices)
    .filter(([, index]) => rgba[4 * index + 1] > 200)
    .map(([corner]) => corner);
}

describe('decodePhoto', () => {
  it.each([
    [1, 60, 'topLeft'],
    [2, 60, 'topRight'],
    [3, 60, 'bottomRight'],
    [4, 60, 'bottomLeft'],
    [5, 40, 'topLeft'],
    [6, 40, 'topRight'],
    [7, 40, 'bottomRight'],
    [8, 40, 'bottomLeft'],
  ])('applies EXIF orientation %d', async (orientation, expectedWidthPx, expectedCorner) => {
    const { fullSize, pixels } = await decodePhoto(
      await createImage().withMetadata({ orientation }).jpeg().toBuffer(),
    );

    expect(fullSize.widthPx).toBe(expectedWidthPx);
    expect(listWhiteCorners(pixels)).toEqual([expectedCorner]);
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ['a greyscale JPEG', (image) => image.toColorspace('b-w').jpeg()],
    ['a CMYK JPEG', (image) => image.toColorspace('cmyk').jpeg()],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a 16-bit PNG', (image) => image.toColorspace('rgb16').png()],
    ['a 16-bit greyscale PNG with alpha', (image) => image.ensureAlpha().toColorspace('grey16').png()],
    ['a palette PNG', (image) => image.png({ palette: true })],
    ['a WebP', (image) => image.webp()],
  ])('decodes %s to RGBA', async (_, encodeImage) => {
    const { pixels } = await decodePhoto(await encodeImage(createImage()).toBuffer());

    expect(pixels.rgba).toHaveLength(4 * 60 * 40);
    expect(listWhiteCorners(pixels)).toEqual(['topLeft']);
  });

  it('makes transparent pixels black', async () => {
    const { pixels } = await decodePhoto(await createImage().ensureAlpha(0).png().toBuffer());

    expect(listWhiteCorners(pixels)).toEqual([]);
  });

  it('reduces a large photo to the working size', async () => {
    const photo = await decodePhoto(await createImage().resize(2400, 1600).jpeg().toBuffer());

    expect(photo).toMatchObject({
      fullSize: { widthPx: 2400, heightPx: 1600 },
      pixels: { widthPx: 1600, heightPx: 1067 },
    });
  });

  it('rejects a header that declares too many pixels', async () => {
    const bytes = await createImage().jpeg().toBuffer();
    const sizeOffset = bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    bytes.fill(0x70, sizeOffset, sizeOffset + 4);

    await expect(decodePhoto(bytes)).rejects.toMatchObject({ unreadableCause: 'tooManyPixels' });
  });

  it('rejects a complete file with corrupt pixel data', async () => {
    const bytes = await createImage().png().toBuffer();
    const dataOffset = bytes.indexOf('IDAT') + 4;
    bytes.fill(0xff, dataOffset, dataOffset + 20);

    await expect(decodePhoto(bytes)).rejects.toMatchObject({ unreadableCause: 'undecodable' });
  });
});
