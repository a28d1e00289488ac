import type { PhotoPixels, PhotoSize } from '@/core/photos/photoSize';

/** Gives the luminance of any box in four reads. */
export interface SummedAreaTable extends PhotoSize {
  /** At `y * (widthPx + 1) + x`, the sum of red, green and blue over the pixels above row y and left of column x. */
  readonly sums: Int32Array;
}

export const CHANNEL_COUNT = 3;

export function allocateSummedAreaTable({ widthPx, heightPx }: PhotoSize): SummedAreaTable {
  return { widthPx, heightPx, sums: new Int32Array((widthPx + 1) * (heightPx + 1)) };
}

/** Adds the pixel rows [`startRow`, `endRow`). The rows above `startRow` must have been added. */
export function accumulateRows(
  { sums }: SummedAreaTable,
  { rgba, widthPx }: PhotoPixels,
  startRow: number,
  endRow: number,
): void {
  const stride = widthPx + 1;
  // One read per pixel. All supported processors are little-endian, so red is the lowest byte.
  const packedPixels = new Int32Array(rgba.buffer, rgba.byteOffset, endRow * widthPx);
  for (let row = startRow; row < endRow; row++) {
    const endIndex = (row + 2) * stride;
    let pixelIndex = row * widthPx;
    let rowSum = 0;
    for (let index = endIndex - widthPx; index < endIndex; index++) {
      const pixel = packedPixels[pixelIndex++];
      rowSum = (rowSum + (pixel & 0xff) + ((pixel >> 8) & 0xff) + ((pixel >> 16) & 0xff)) | 0;
      sums[index] = sums[index - stride] + rowSum;
    }
  }
}

/** Returns the mean luminance (0 to 255) of the square within `radiusPx` of pixel `x`, `y`, or NaN if it crosses an edge. */
export function computeBoxMean(table: SummedAreaTable, x: number, y: number, radiusPx: number): number {
  const { sums, widthPx, heightPx } = table;
  if (x < radiusPx || y < radiusPx || x + radiusPx >= widthPx || y + radiusPx >= heightPx) return NaN;
  const stride = widthPx + 1;
  const side = 2 * radiusPx + 1;
  const top = (y - radiusPx) * stride + x - radiusPx;
  const bottom = top + side * stride;
  return (sums[bottom + side] - sums[bottom] - sums[top + side] + sums[top]) / (CHANNEL_COUNT * side * side);
}
