import type { StarTable } from '@/core/catalog/catalog';
import { computePercentile, interpolateLinear } from '@/core/math/scalars';
import { getLongEdgePx, type PhotoPixels, WORKING_LONG_EDGE_PX } from '@/core/photos/photoSize';

import { computeCoverageGrid } from './coverage';
import { detectStars } from './detection/detectStars';
import type { FrameFit } from './fitting/growFit';
import { mapYields } from './mapYields';
import { computePhotoField } from './photoCamera';
import { searchSky } from './search/searchSky';
import type { PhotoSolution, SolveFailureCause, SolveProgress, SolveResult } from './solveResult';
import type { SolverIndex } from './solverIndex';

export interface SolveOptions {
  /** The 35 mm equivalent focal length from the metadata. It only orders the search; null or 0 means unknown. */
  readonly focalLength35mm?: number | null;
}

const MIN_DETECTION_COUNT = 8;
/** The main camera of a typical phone. */
const DEFAULT_FOCAL_LENGTH_35MM = 26;
const DETECTION_PROGRESS_SHARE = 0.5;
const BRIGHTNESS_SAMPLE_COUNT = 997;
const MAX_NIGHT_MEDIAN_LUMINANCE = 150;

function checkPixels(pixels: PhotoPixels): void {
  const { widthPx, heightPx, rgba } = pixels;
  if (getLongEdgePx(pixels) > WORKING_LONG_EDGE_PX) {
    throw new RangeError(
      `pixels must be at most ${WORKING_LONG_EDGE_PX} px on each edge, received ${widthPx}×${heightPx}`,
    );
  }
  if (rgba.length !== 4 * widthPx * heightPx) {
    throw new RangeError(
      `rgba.length must be ${4 * widthPx * heightPx} for ${widthPx}×${heightPx}, received ${rgba.length}`,
    );
  }
}

function isTooBright({ rgba, widthPx, heightPx }: PhotoPixels): boolean {
  const luminances = Array.from({ length: BRIGHTNESS_SAMPLE_COUNT }, (_, index) => {
    const offset = 4 * Math.floor((index * widthPx * heightPx) / BRIGHTNESS_SAMPLE_COUNT);
    return (rgba[offset] + rgba[offset + 1] + rgba[offset + 2]) / 3;
  });
  return computePercentile(luminances, 50) > MAX_NIGHT_MEDIAN_LUMINANCE;
}

function createSolution(
  { camera, frameStars, matches, residualRmsPx, log10Chance }: FrameFit,
  stars: StarTable,
): PhotoSolution {
  const matchedStars = matches.map(({ starIndex, point }) => ({
    xPx: point.xPx,
    yPx: point.yPx,
    hipId: stars.hipIds[starIndex],
  }));
  return {
    ...computePhotoField(camera),
    camera,
    matchedStars,
    residualRmsPx,
    log10Chance,
    coverage: computeCoverageGrid(
      camera,
      frameStars,
      matches.map(({ starRank }) => starRank),
    ),
  };
}

/**
 * Identifies the stars in an upright photo at its working size (see `computeWorkingSize`); alpha is ignored.
 * Yields after each slice of work. Most slices take under a millisecond, so resume it for a frame's worth of time
 * before rendering, and stop resuming it to cancel. The result depends only on the arguments.
 */
export function* solvePhoto(
  pixels: PhotoPixels,
  index: SolverIndex,
  { focalLength35mm }: SolveOptions = {},
): Generator<SolveProgress, SolveResult> {
  checkPixels(pixels);
  const detectedStars = yield* mapYields(detectStars(pixels), (fraction): SolveProgress => ({
    stage: 'detecting',
    fraction: DETECTION_PROGRESS_SHARE * fraction,
    detectedStars: [],
  }));
  const createFailure = (cause: SolveFailureCause): SolveResult => ({
    status: 'failed',
    cause: isTooBright(pixels) ? 'tooBright' : cause,
    detectedStarCount: detectedStars.length,
  });
  if (detectedStars.length < MIN_DETECTION_COUNT) return createFailure('tooFewStars');

  const fit = yield* mapYields(
    searchSky(index, pixels, detectedStars, focalLength35mm || DEFAULT_FOCAL_LENGTH_35MM),
    (fraction): SolveProgress => ({
      stage: 'matching',
      fraction: interpolateLinear(DETECTION_PROGRESS_SHARE, 1, fraction),
      detectedStars,
    }),
  );
  return fit ? { status: 'solved', solution: createSolution(fit, index.stars) } : createFailure('noMatch');
}
