import { PhotoReadError } from './photoReadError';

export interface PhotoSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

/** A position in a photo: x right, y down, with the centre of the top-left pixel at 0, 0. */
export interface PhotoPoint {
  readonly xPx: number;
  readonly yPx: number;
}

/** An upright photo as rows of 8-bit RGBA pixels, from the top and without padding. */
export interface PhotoPixels extends PhotoSize {
  /** Its `byteOffset` is a multiple of 4. */
  readonly rgba: Uint8Array;
}

/** The long edge at which photos are solved. */
export const WORKING_LONG_EDGE_PX = 1600;

/** The limit admits the 200-megapixel sensors of current phones. */
export const MAX_PHOTO_MEGAPIXELS = 210;

export function getLongEdgePx({ widthPx, heightPx }: PhotoSize): number {
  return Math.max(widthPx, heightPx);
}

export function getPhotoCenter({ widthPx, heightPx }: PhotoSize): PhotoPoint {
  return { xPx: (widthPx - 1) / 2, yPx: (heightPx - 1) / 2 };
}

export function isInsidePhoto({ widthPx, heightPx }: PhotoSize, { xPx, yPx }: PhotoPoint): boolean {
  return xPx >= -0.5 && yPx >= -0.5 && xPx <= widthPx - 0.5 && yPx <= heightPx - 0.5;
}

export function computeDistancePx(a: PhotoPoint, b: PhotoPoint): number {
  const deltaX = a.xPx - b.xPx;
  const deltaY = a.yPx - b.yPx;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns where `point` of a photo of `sourceSize` lies after the photo is resized to `targetSize`. */
export function rescalePoint(point: PhotoPoint, sourceSize: PhotoSize, targetSize: PhotoSize): PhotoPoint {
  return {
    xPx: ((point.xPx + 0.5) * targetSize.widthPx) / sourceSize.widthPx - 0.5,
    yPx: ((point.yPx + 0.5) * targetSize.heightPx) / sourceSize.heightPx - 0.5,
  };
}

/** Returns `size` reduced to `maxLongEdgePx` on its long edge. A smaller photo keeps its size. */
export function limitLongEdge(size: PhotoSize, maxLongEdgePx: number): PhotoSize {
  const scale = Math.min(1, maxLongEdgePx / getLongEdgePx(size));
  return {
    widthPx: Math.max(1, Math.round(size.widthPx * scale)),
    heightPx: Math.max(1, Math.round(size.heightPx * scale)),
  };
}

export function computeWorkingSize(fullSize: PhotoSize): PhotoSize {
  return limitLongEdge(fullSize, WORKING_LONG_EDGE_PX);
}

/** Throws a `PhotoReadError` if `fullSize` exceeds `MAX_PHOTO_MEGAPIXELS`. Call it before decoding. */
export function checkPixelCount({ widthPx, heightPx }: PhotoSize): void {
  if (widthPx * heightPx > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new PhotoReadError(
      'tooManyPixels',
      `Photo size must be at most ${MAX_PHOTO_MEGAPIXELS} megapixels, received ${widthPx}×${heightPx}`,
    );
  }
}
