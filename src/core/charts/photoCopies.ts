import type { PhotoSize } from '@/core/photos/photoSize';

/** One of the JPEG files that the app keeps for a chart. */
export interface PhotoCopy {
  readonly fileSuffix: string;
  readonly maxLongEdgePx: number;
  /** In [0, 1]. */
  readonly quality: number;
}

/** Keeps every pixel of a 12-megapixel photo, and fits the maximum texture size of every supported phone. */
export const FULL_COPY: PhotoCopy = { fileSuffix: '.jpg', maxLongEdgePx: 4096, quality: 0.92 };
export const THUMBNAIL_COPY: PhotoCopy = { fileSuffix: '.thumbnail.jpg', maxLongEdgePx: 720, quality: 0.88 };
export const PHOTO_COPIES = [FULL_COPY, THUMBNAIL_COPY];

export function getCopyFileName(chartId: string, { fileSuffix }: PhotoCopy): string {
  return chartId + fileSuffix;
}

/** The inverse of `getCopyFileName`. */
export function getFileChartId(fileName: string): string {
  return fileName.split('.')[0];
}

/**
 * Returns the sizes through which to reduce `sourceSize` to `targetSize`, each at least half of the previous one.
 * A larger bilinear step skips source pixels, and with them whole stars. Empty if no reduction is needed.
 */
export function listResizeSteps(sourceSize: PhotoSize, targetSize: PhotoSize): PhotoSize[] {
  if (sourceSize.widthPx === targetSize.widthPx && sourceSize.heightPx === targetSize.heightPx) return [];
  const step = {
    widthPx: Math.max(targetSize.widthPx, Math.ceil(sourceSize.widthPx / 2)),
    heightPx: Math.max(targetSize.heightPx, Math.ceil(sourceSize.heightPx / 2)),
  };
  return [step, ...listResizeSteps(step, targetSize)];
}
