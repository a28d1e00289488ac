import type { PhotoPixels, PhotoPoint, PhotoSize } from '@/core/photos/photoSize';
import type { SeededRandom } from '@scripts/support/seededRandom';

import type { PointSource } from './starField';

/** One channel of an image, in levels of 0 to 255 before clipping. */
export interface Plane extends PhotoSize {
  readonly levels: Float32Array;
}

export interface RenderOptions {
  /** The standard deviation of a star's Gaussian profile. */
  readonly blurPx?: number;
  /** The level of the sky at the top; light pollution adds half as much toward the bottom. */
  readonly skyLevel?: number;
}

const FAINTEST_PEAK_LEVEL = 30;
const NOISE_AMPLITUDE = 5;
const NEGLIGIBLE_LEVEL = 0.1;

export function createPlane({ widthPx, heightPx }: PhotoSize): Plane {
  return { widthPx, heightPx, levels: new Float32Array(widthPx * heightPx) };
}

export function addGaussianSpot(
  { widthPx, heightPx, levels }: Plane,
  { xPx, yPx }: PhotoPoint,
  peakLevel: number,
  blurPx: number,
): void {
  const radiusPx = blurPx * Math.sqrt(2 * Math.log(1 + peakLevel / NEGLIGIBLE_LEVEL));
  for (let y = Math.max(0, Math.ceil(yPx - radiusPx)); y < Math.min(heightPx, yPx + radiusPx); y++) {
    for (let x = Math.max(0, Math.ceil(xPx - radiusPx)); x < Math.min(widthPx, xPx + radiusPx); x++) {
      levels[y * widthPx + x] += peakLevel * Math.exp(-((x - xPx) ** 2 + (y - yPx) ** 2) / (2 * blurPx ** 2));
    }
  }
}

/** Renders a grey photo of `sources` on a noisy sky with a gradient. Bright sources saturate. */
export function renderSources(
  random: SeededRandom,
  size: PhotoSize,
  sources: readonly PointSource[],
  { blurPx = 1.1, skyLevel = 30 }: RenderOptions = {},
): PhotoPixels {
  const plane = createPlane(size);
  for (const source of sources) {
    addGaussianSpot(plane, source, FAINTEST_PEAK_LEVEL * 10 ** (0.4 * source.brightness), blurPx);
  }
  const { widthPx, heightPx, levels } = plane;
  const rgba = new Uint8ClampedArray(4 * levels.length).fill(255);
  for (let index = 0; index < levels.length; index++) {
    const noise = random.sampleUniform(-NOISE_AMPLITUDE, 0) + random.sampleUniform(0, NOISE_AMPLITUDE);
    const level = levels[index] + skyLevel * (1 + index / levels.length / 2) + noise;
    rgba[4 * index] = rgba[4 * index + 1] = rgba[4 * index + 2] = level;
  }
  return { widthPx, heightPx, rgba: new Uint8Array(rgba.buffer) };
}
