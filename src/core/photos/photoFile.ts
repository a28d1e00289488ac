import { PhotoReadError } from './photoReadError';

export type PhotoFormat = 'jpeg' | 'png' | 'webp' | 'heic';

export const MAX_PHOTO_FILE_SIZE_MB = 150;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** A PNG chunk's length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
/** The size and type fields of a RIFF chunk or an ISO base media box. */
const BOX_HEADER_BYTES = 8;
const MAX_FILE_TYPE_BOX_BYTES = 256;
const HEIC_BRAND_PATTERN = /hei[cxms]|hev[cx]/;

function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function hasHeicBrand(bytes: Uint8Array): boolean {
  if (readAscii(bytes, 4, 4) !== 'ftyp') return false;
  const boxSize = Math.min(createView(bytes).getUint32(0), MAX_FILE_TYPE_BOX_BYTES);
  return HEIC_BRAND_PATTERN.test(readAscii(bytes, 0, boxSize));
}

/** Returns the format that the file signature declares, or null if it is not a supported one. */
export function detectPhotoFormat(bytes: Uint8Array): PhotoFormat | null {
  if (readAscii(bytes, 0, 3) === '\xff\xd8\xff') return 'jpeg';
  if (readAscii(bytes, 0, PNG_SIGNATURE.length) === PNG_SIGNATURE) return 'png';
  if (readAscii(bytes, 0, 4) === 'RIFF' && readAscii(bytes, 8, 4) === 'WEBP') return 'webp';
  return hasHeicBrand(bytes) ? 'heic' : null;
}

/** Skips the header segments, whose thumbnail has an end marker of its own, and allows a trailer such as a video. */
function isCompleteJpeg(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const isMarker = bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) break;
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  let endOffset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (endOffset > offset && bytes[endOffset - 1] !== JPEG_MARKER_PREFIX) {
    endOffset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, endOffset - 1);
  }
  return endOffset > offset;
}

function isCompletePng(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (readAscii(bytes, offset + 4, 4) === 'IEND') return true;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return false;
}

function isCompleteWebp(bytes: Uint8Array): boolean {
  return BOX_HEADER_BYTES + createView(bytes).getUint32(4, true) <= bytes.length;
}

/** A size field of 0 means "to the end of the file", and 1 means that a 64-bit size follows the header. */
function readBoxSize(view: DataView, offset: number): number {
  const size = view.getUint32(offset);
  if (size === 0) return view.byteLength - offset;
  if (size > 1 || offset + 2 * BOX_HEADER_BYTES > view.byteLength) return size;
  return view.getUint32(offset + BOX_HEADER_BYTES) * 2 ** 32 + view.getUint32(offset + BOX_HEADER_BYTES + 4);
}

function isCompleteHeic(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  const missingBoxTypes = new Set(['meta', 'mdat']);
  let offset = 0;
  while (missingBoxTypes.size > 0 && offset + BOX_HEADER_BYTES <= bytes.length) {
    const boxSize = readBoxSize(view, offset);
    if (boxSize < BOX_HEADER_BYTES || offset + boxSize > bytes.length) return false;
    missingBoxTypes.delete(readAscii(bytes, offset + 4, 4));
    offset += boxSize;
  }
  return missingBoxTypes.size === 0;
}

const COMPLETENESS_CHECKS: Record<PhotoFormat, (bytes: Uint8Array) => boolean> = {
  jpeg: isCompleteJpeg,
  png: isCompletePng,
  webp: isCompleteWebp,
  heic: isCompleteHeic,
};

/** Throws a `PhotoReadError` for an empty file or one above `MAX_PHOTO_FILE_SIZE_MB`. Call it before reading. */
export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new PhotoReadError('empty', 'File is empty');
  if (sizeBytes > MAX_PHOTO_FILE_SIZE_MB * 1e6) {
    throw new PhotoReadError(
      'fileTooLarge',
      `File size must be at most ${MAX_PHOTO_FILE_SIZE_MB} MB, received ${sizeBytes} bytes`,
    );
  }
}

/**
 * Returns the format of a whole photo file, without decoding it, or throws a `PhotoReadError`.
 * Native decoders fill the missing part of a truncated file instead of failing.
 */
export function validatePhotoFile(bytes: Uint8Array): PhotoFormat {
  checkFileSize(bytes.length);
  const format = detectPhotoFormat(bytes);
  if (!format) throw new PhotoReadError('unsupportedFormat', 'File signature is not JPEG, HEIC, PNG or WebP');
  if (!COMPLETENESS_CHECKS[format](bytes)) {
    throw new PhotoReadError('truncated', `File in format ${format} is truncated at ${bytes.length} bytes`);
  }
  return format;
}
