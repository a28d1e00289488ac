import { readFile, stat } from 'node:fs/promises';

import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

import { checkFileSize, validatePhotoFile } from '@/core/photos/photoFile';
import { PhotoReadError } from '@/core/photos/photoReadError';
import {
  checkPixelCount,
  computeWorkingSize,
  type PhotoPixels,
  type PhotoSize,
} from '@/core/photos/photoSize';

export interface DecodedPhoto {
  /** The size after EXIF orientation. */
  readonly fullSize: PhotoSize;
  /** The upright photo at its working size. */
  readonly pixels: PhotoPixels;
}

interface UprightImage {
  readonly image: Sharp;
  readonly fullSize: PhotoSize;
}

/** The prebuilt sharp has no HEVC decoder. libheif applies the file's rotation and mirroring itself. */
async function openHeic(bytes: Uint8Array): Promise<UprightImage> {
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [{ width, height, decode }] = images;
    const fullSize = { widthPx: width, heightPx: height };
    checkPixelCount(fullSize);
    const { data } = await decode();
    return { image: sharp(data, { raw: { width, height, channels: 4 } }), fullSize };
  } finally {
    images.dispose();
  }
}

async function openWithSharp(bytes: Uint8Array): Promise<UprightImage> {
  // Some phones write JPEGs that raise decoder warnings, and truncation was checked before.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = (await image.metadata()).autoOrient;
  const fullSize = { widthPx: width, heightPx: height };
  checkPixelCount(fullSize);
  return { image, fullSize };
}

/** Decodes a photo file's bytes, with transparent areas black. Rejects with a `PhotoReadError`. */
export async function decodePhoto(bytes: Uint8Array): Promise<DecodedPhoto> {
  const openImage = validatePhotoFile(bytes) === 'heic' ? openHeic : openWithSharp;
  try {
    const { image, fullSize } = await openImage(bytes);
    const { widthPx, heightPx } = computeWorkingSize(fullSize);
    const rgba = await image
      .flatten()
      .resize(widthPx, heightPx, { fit: 'fill' })
      .toColorspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer();
    return { fullSize, pixels: { widthPx, heightPx, rgba: new Uint8Array(rgba) } };
  } catch (error) {
    if (error instanceof PhotoReadError) throw error;
    throw new PhotoReadError('undecodable', `Decoding failed: ${String(error)}`, { cause: error });
  }
}

/** Rejects with a `PhotoReadError`, or with another error if `filePath` is not a readable file. */
export async function readPhoto(filePath: string): Promise<DecodedPhoto> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error(`filePath must be a regular file, received ${filePath}`);
  checkFileSize(stats.size);
  return decodePhoto(await readFile(filePath));
}
