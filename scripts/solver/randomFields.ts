import { interpolateLinear } from '@/core/math/scalars';
import type { PhotoPixels, PhotoSize } from '@/core/photos/photoSize';
import { createSeededRandom } from '@scripts/support/seededRandom';

import { renderSources } from './renderSources';
import { sampleRandomSources } from './starField';

const SIZES: readonly PhotoSize[] = [
  { widthPx: 1600, heightPx: 1200 },
  { widthPx: 900, heightPx: 1600 },
  { widthPx: 640, heightPx: 480 },
];
const MIN_POINT_COUNT = 8;
const MAX_POINT_COUNT = 600;
const CLUSTERED_FIELD_SHARE = 0.25;

/** Renders a photo of star-like points that are no part of the sky. Some seeds concentrate them around one point. */
export function renderRandomField(seed: number): PhotoPixels {
  const random = createSeededRandom(seed);
  const size = SIZES[seed % SIZES.length];
  const pointCount = MIN_POINT_COUNT * (MAX_POINT_COUNT / MIN_POINT_COUNT) ** random.sampleUniform(0, 1);
  const sources = sampleRandomSources(random, size, Math.round(pointCount));
  if (random.sampleUniform(0, 1) >= CLUSTERED_FIELD_SHARE) return renderSources(random, size, sources);

  const [center] = sources;
  const clusteredSources = sources.map(({ xPx, yPx, brightness }) => {
    const fraction = random.sampleUniform(0, 1);
    return {
      xPx: interpolateLinear(center.xPx, xPx, fraction),
      yPx: interpolateLinear(center.yPx, yPx, fraction),
      brightness,
    };
  });
  return renderSources(random, size, clusteredSources);
}
