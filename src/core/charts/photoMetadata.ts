import { createReader } from 'exifreader/core';
import { heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, FocalLengthIn35mmFilm, OffsetTimeOriginal } from 'exifreader/tags/exif';

import { validatePhotoFile } from '@/core/photos/photoFile';
import { PhotoReadError } from '@/core/photos/photoReadError';
import { checkPixelCount, type PhotoSize } from '@/core/photos/photoSize';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/core/time/intervals';

import type { CaptureTime, ChartPhoto } from './chart';

export interface PhotoMetadata extends Omit<ChartPhoto, 'size'> {
  /** The size in the file's header, before any EXIF orientation. */
  readonly storedSize: PhotoSize;
}

const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const UTC_OFFSET_PATTERN = /^([+-])(0\d|1[0-4]):?([0-5]\d)$/;

/** The byte offsets in a WebP file without an extended header. Each dimension has 14 bits. */
const SIMPLE_WEBP = { codecOffset: 15, losslessSizeOffset: 21, lossySizeOffset: 26, dimensionBitCount: 14 };

// Unlike the package's default entry, this reader needs no Buffer, DOMParser or TextDecoder, and reads no GPS tag.
const tagReader = createReader({
  formats: [jpeg, heic, png, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal, FocalLengthIn35mmFilm],
});

function parseUtcOffsetMs(offsetText: string): number | null {
  if (offsetText === 'Z') return 0;
  const match = UTC_OFFSET_PATTERN.exec(offsetText);
  if (!match) return null;
  const offsetMs = Number(match[2]) * MS_PER_HOUR + Number(match[3]) * MS_PER_MINUTE;
  return match[1] === '-' ? 0 - offsetMs : offsetMs;
}

/** Parses EXIF values such as "2027:08:05 22:40:00" and "-06:00". Returns null for a blank or impossible date. */
export function parseCaptureTime(dateTimeText = '', offsetText = ''): CaptureTime | null {
  const match = DATE_TIME_PATTERN.exec(dateTimeText.trim());
  if (!match) return null;
  const [, year, month, day, clockTime] = match;
  const isoText = `${year}-${month}-${day}T${clockTime}.000Z`;
  const date = new Date(isoText);
  // `Date` rolls February 30 over to March, and `toJSON` returns null for an invalid date.
  if (date.toJSON() !== isoText) return null;
  return { localTimeMs: date.getTime(), utcOffsetMs: parseUtcOffsetMs(offsetText.trim()) };
}

/** The tag reader reports the size of a WebP file only from its optional extended header. */
function readSimpleWebpSize(bytes: Uint8Array): PhotoSize {
  const { codecOffset, losslessSizeOffset, lossySizeOffset, dimensionBitCount } = SIMPLE_WEBP;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const mask = 2 ** dimensionBitCount - 1;
  if (String.fromCharCode(bytes[codecOffset]) === 'L') {
    const bits = view.getUint32(losslessSizeOffset, true);
    return { widthPx: (bits & mask) + 1, heightPx: ((bits >> dimensionBitCount) & mask) + 1 };
  }
  return {
    widthPx: view.getUint16(lossySizeOffset, true) & mask,
    heightPx: view.getUint16(lossySizeOffset + 2, true) & mask,
  };
}

/** Reads a whole photo file's header without decoding it. Rejects with a `PhotoReadError` if it breaks a limit. */
export async function readPhotoMetadata(bytes: Uint8Array): Promise<PhotoMetadata> {
  const format = validatePhotoFile(bytes);
  const { exif, file, png: pngHeader, riff } = await tagReader.load(bytes);
  const header = pngHeader ?? file;
  const storedSize =
    format === 'webp' && !riff?.ImageWidth
      ? readSimpleWebpSize(bytes)
      : {
          widthPx: Number((riff?.ImageWidth ?? header?.['Image Width'])?.value),
          heightPx: Number((riff?.ImageHeight ?? header?.['Image Height'])?.value),
        };
  if (!(storedSize.widthPx > 0 && storedSize.heightPx > 0)) {
    throw new PhotoReadError('undecodable', `File in format ${format} states no image size`);
  }
  checkPixelCount(storedSize);
  return {
    storedSize,
    captureTime: parseCaptureTime(
      exif?.DateTimeOriginal?.value.toString(),
      exif?.OffsetTimeOriginal?.value.toString(),
    ),
    focalLength35mm: Number(exif?.FocalLengthIn35mmFilm?.value) || null,
  };
}
