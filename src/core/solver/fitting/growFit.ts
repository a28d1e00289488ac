import type { StarTable } from '@/core/catalog/catalog';
import {
  computeDistancePx,
  getLongEdgePx,
  type PhotoPoint,
  type PhotoSize,
  WORKING_LONG_EDGE_PX,
} from '@/core/photos/photoSize';

import { type FrameStar, listFrameStars } from '../frameStars';
import { type Lens, type PhotoCamera, projectJ2000ToPhoto } from '../photoCamera';
import type { LensPrior } from './cameraParameters';
import { computeLog10Chance } from './chance';
import { estimateCamera, improveCamera, type Observation } from './fitCamera';
import { createPointLookup } from './nearestPoint';
import { computeResidualRmsPx, matchStars, type StarMatch } from './starMatches';

/** A camera and the stars that it was fitted to. */
export interface SeedFit {
  readonly camera: PhotoCamera;
  readonly inliers: readonly Observation[];
}

export interface FrameFit {
  readonly camera: PhotoCamera;
  /** The catalog stars that were sought. */
  readonly frameStars: readonly FrameStar[];
  readonly matches: readonly StarMatch[];
  readonly residualRmsPx: number;
  readonly detectionCount: number;
  /** See `computeLog10Chance`. */
  readonly log10Chance: number;
}

const MIN_MATCH_COUNT = 6;

const MATCH_RADIUS_PX = 3.5;
/** Each fit takes one step per scale, so that it first follows distant matches and then rejects the false ones. */
const OUTLIER_SCALES_PX = [16, 5, 1.5];
/** The error of a fit grows with the distance from the stars that it was fitted to. */
const ERROR_GROWTH_PER_PX = 0.06;
/** That distance is taken to the nth nearest of them, because a lone match may be false. */
const SUPPORT_COUNT = 3;
/** Limits the search radius, so that brighter stars, which are rarer, are sought farther. */
const MAX_FALSE_MATCH_CHANCE = 0.03;
/** The fit pairs the star of rank n only with the brightest `BASE + FACTOR * n` detections. */
const BASE_DETECTION_DEPTH = 40;
const DETECTION_DEPTH_FACTOR = 4;
const MAX_ROUND_COUNT = 12;
const MIN_FRAME_STAR_COUNT = 40;
const MAX_FRAME_STAR_COUNT = 300;
const FRAME_STARS_PER_MATCH = 4;
const MIN_GROWTH_FACTOR = 1.02;

/** Centroid errors shrink with a photo that is smaller than the working size, but not in proportion. */
export function getMatchRadiusPx(size: PhotoSize): number {
  return MATCH_RADIUS_PX * Math.sqrt(getLongEdgePx(size) / WORKING_LONG_EDGE_PX);
}

/** Returns whether `match` is within the error that `fit` may have at its position, and unlikely to be chance. */
function isCandidateMatch(
  { camera, inliers }: SeedFit,
  { point, starRank, detectionRank, residualPx }: StarMatch,
): boolean {
  if (detectionRank > BASE_DETECTION_DEPTH + DETECTION_DEPTH_FACTOR * starRank) return false;
  const excessPx = residualPx - getMatchRadiusPx(camera);
  if (excessPx <= 0) return true;
  const falseMatchChance = ((starRank + 1) * Math.PI * residualPx ** 2) / (camera.widthPx * camera.heightPx);
  if (falseMatchChance > MAX_FALSE_MATCH_CHANCE) return false;
  const extrapolationPx = excessPx / ERROR_GROWTH_PER_PX;
  return (
    inliers.filter((inlier) => computeDistancePx(inlier.point, point) < extrapolationPx).length <
    SUPPORT_COUNT
  );
}

/** Fits a camera to the observations of a confirmed pattern. Returns null unless `MIN_MATCH_COUNT` of them agree. */
export function fitSeed(lens: Lens, observations: readonly Observation[], prior: LensPrior): SeedFit | null {
  const camera = OUTLIER_SCALES_PX.reduce(
    (estimate, scalePx) => improveCamera(estimate, observations, prior, scalePx),
    estimateCamera(lens, observations),
  );
  const inliers = observations.filter(({ point, direction }) => {
    const projected = projectJ2000ToPhoto(camera, direction);
    return projected !== null && computeDistancePx(projected, point) <= getMatchRadiusPx(camera);
  });
  return inliers.length >= MIN_MATCH_COUNT ? { camera, inliers } : null;
}

/**
 * Extends a seed over the frame and to fainter stars, by matching and fitting in turn while the matches increase.
 * Returns null if fewer than `MIN_MATCH_COUNT` remain. Before each slice, yields the number of stars in it.
 */
export function* growFit(
  seed: SeedFit,
  prior: LensPrior,
  stars: StarTable,
  detections: readonly PhotoPoint[],
): Generator<number, FrameFit | null> {
  const matchRadiusPx = getMatchRadiusPx(seed.camera);
  const lookup = createPointLookup(detections);
  let previous = seed;
  for (let round = 1; ; round++) {
    let { camera } = previous;
    const starCount = Math.min(
      MAX_FRAME_STAR_COUNT,
      MIN_FRAME_STAR_COUNT + FRAME_STARS_PER_MATCH * previous.inliers.length,
    );
    yield starCount;
    const candidates = matchStars(listFrameStars(camera, stars, starCount), lookup, (match) =>
      isCandidateMatch(previous, match),
    );
    if (candidates.length < MIN_MATCH_COUNT) return null;
    for (const scalePx of OUTLIER_SCALES_PX) {
      yield candidates.length;
      camera = improveCamera(camera, candidates, prior, scalePx);
    }
    yield starCount;
    const frameStars = listFrameStars(camera, stars, starCount);
    const matches = matchStars(frameStars, lookup, ({ residualPx }) => residualPx <= matchRadiusPx);
    if (matches.length < MIN_MATCH_COUNT) return null;
    if (
      round === MAX_ROUND_COUNT ||
      (round > 1 && matches.length < MIN_GROWTH_FACTOR * previous.inliers.length)
    ) {
      yield starCount;
      return {
        camera,
        frameStars,
        matches,
        residualRmsPx: computeResidualRmsPx(matches),
        detectionCount: detections.length,
        log10Chance: computeLog10Chance(camera, frameStars, detections, prior.freeMatchCount),
      };
    }
    previous = { camera, inliers: matches };
  }
}
