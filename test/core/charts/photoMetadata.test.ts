import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';

import { listResizeSteps } from '@/core/charts/photoCopies';
import { parseCaptureTime, readPhotoMetadata } from '@/core/charts/photoMetadata';
import { limitLongEdge } from '@/core/photos/photoSize';
import { MS_PER_HOUR } from '@/core/time/intervals';
import { runOnHermes } from '@scripts/hermes/runOnHermes';

import { createHeicFile } from './heicFile';

const SIZE = { widthPx: 300, heightPx: 20 };
const EXIF = {
  IFD2: {
    DateTimeOriginal: '2027:08:05 22:40:00',
    OffsetTimeOriginal: '-06:00',
    FocalLengthIn35mmFilm: '24',
  },
};
const EXPECTED_METADATA = {
  storedSize: SIZE,
  captureTime: { localTimeMs: Date.UTC(2027, 7, 5, 22, 40), utcOffsetMs: -6 * MS_PER_HOUR },
  focalLength35mm: 24,
};

function createImage(): Sharp {
  return sharp({ create: { width: SIZE.widthPx, height: SIZE.heightPx, channels: 3, background: 'black' } });
}

describe('readPhotoMetadata', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'reads the size, time, offset and focal length of a %s',
    async (format) => {
      const bytes = await createImage().withExif(EXIF).toFormat(format).toBuffer();

      expect(await readPhotoMetadata(bytes)).toEqual(EXPECTED_METADATA);
    },
  );

  it('reads the metadata of a HEIC, with the size of its primary image and not of a tile', async () => {
    const { exif } = await sharp(await createImage().withExif(EXIF).jpeg().toBuffer()).metadata();

    expect(await readPhotoMetadata(createHeicFile(SIZE, exif!))).toEqual(EXPECTED_METADATA);
  });

  it.each([
    ['JPEG', createImage().jpeg()],
    ['progressive JPEG', createImage().jpeg({ progressive: true })],
    ['PNG', createImage().png()],
    ['lossy WebP', createImage().webp()],
    ['lossless WebP', createImage().webp({ lossless: true })],
  ])('reads only the size of a %s without metadata', async (_, image) => {
    const metadata = await readPhotoMetadata(await image.toBuffer());

    expect(metadata).toEqual({ storedSize: SIZE, captureTime: null, focalLength35mm: null });
  });

  it('rejects a header that states more pixels than the limit', async () => {
    const bytes = await createImage().png().toBuffer();
    bytes.writeUInt32BE(20_000, 16);
    bytes.writeUInt32BE(20_000, 20);

    await expect(readPhotoMetadata(bytes)).rejects.toMatchObject({ unreadableCause: 'tooManyPixels' });
  });

  it('still reads the size when bytes of the EXIF segment are corrupt', async () => {
    const bytes = await createImage().withExif(EXIF).jpeg().toBuffer();
    const startOffset = bytes.indexOf('Exif\0\0') + 6;
    const endOffset = startOffset - 8 + bytes.readUInt16BE(startOffset - 8);
    const edit = fc.tuple(fc.integer({ min: startOffset, max: endOffset - 1 }), fc.nat(255));

    await fc.assert(
      fc.asyncProperty(fc.array(edit), async (edits) => {
        const corruptBytes = new Uint8Array(bytes);
        for (const [offset, value] of edits) corruptBytes[offset] = value;

        expect((await readPhotoMetadata(corruptBytes)).storedSize).toEqual(SIZE);
      }),
    );
  });

  it('works on Hermes, which has no Buffer, DOMParser or TextDecoder', async () => {
    const files = { photo: await createImage().withExif(EXIF).jpeg().toBuffer() };

    const metadata = await runOnHermes({ programPath: require.resolve('./photoMetadataProgram'), files });

    expect(metadata).toEqual(EXPECTED_METADATA);
  });
});

describe('parseCaptureTime', () => {
  it.each([
    ['+00:00', 0],
    ['-00:00', 0],
    ['Z', 0],
    ['+05:45', 5.75 * MS_PER_HOUR],
    ['-0330', -3.5 * MS_PER_HOUR],
    ['   :  ', null],
    ['+25:00', null],
    [undefined, null],
  ])('reads the offset %p as %p ms', (offsetText, expectedOffsetMs) => {
    expect(parseCaptureTime('2027:01:02 03:04:05', offsetText)?.utcOffsetMs).toBe(expectedOffsetMs);
  });

  it.each(['', '0000:00:00 00:00:00', '    :  :     :  :  ', '2027:02:30 10:00:00', '2027:01:02 25:00:00'])(
    'returns null for the date %p',
    (dateTimeText) => {
      expect(parseCaptureTime(dateTimeText, '+01:00')).toBeNull();
    },
  );
});

describe('listResizeSteps', () => {
  it('reaches the target size in steps of at most 2×', () => {
    const edgePx = fc.integer({ min: 1, max: 17_000 });
    fc.assert(
      fc.property(edgePx, edgePx, edgePx, (widthPx, heightPx, maxLongEdgePx) => {
        const targetSize = limitLongEdge({ widthPx, heightPx }, maxLongEdgePx);

        const sizes = [{ widthPx, heightPx }, ...listResizeSteps({ widthPx, heightPx }, targetSize)];

        expect(sizes.at(-1)).toEqual(targetSize);
        sizes.slice(1).forEach((size, index) => {
          expect(sizes[index].widthPx / size.widthPx).toBeLessThanOrEqual(2);
          expect(sizes[index].heightPx / size.heightPx).toBeLessThanOrEqual(2);
        });
      }),
    );
  });
});
