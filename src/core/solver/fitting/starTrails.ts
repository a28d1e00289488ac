import { computeDistancePx, type PhotoPoint } from '@/core/photos/photoSize';

import { unprojectPhotoToJ2000 } from '../photoCamera';
import { type FrameFit, getMatchRadiusPx } from './growFit';

/** The brightest unmatched detections are compared with the paths of the brightest matched stars. */
const TESTED_DETECTION_COUNT = 30;
const TESTED_STAR_COUNT = 20;
/** The largest distance of a detection from a star's path, in match radii. About 5% of points are that near by chance. */
const PATH_TOLERANCE = 0.4;
/** A detection that is nearer to its star is the other end of an elongated star, and no trail. */
const MIN_TRAIL_LENGTH_PX = 15;
const MIN_REPEAT_SHARE = 1 / 3;
const MIN_REPEAT_COUNT = 8;

/**
 * Returns whether the photo is a stack of exposures, in which each star repeats along its circle of declination.
 * `fit` then holds for only one of the exposures. `detections` are sorted brightest first.
 */
export function hasDottedTrails({ camera, matches }: FrameFit, detections: readonly PhotoPoint[]): boolean {
  const toleranceRad = (PATH_TOLERANCE * getMatchRadiusPx(camera)) / camera.focalLengthPx;
  const computeDeclinationRad = (point: PhotoPoint) => Math.asin(unprojectPhotoToJ2000(camera, point).z);
  const paths = matches
    .slice(0, TESTED_STAR_COUNT)
    .map(({ point }) => ({ point, declinationRad: computeDeclinationRad(point) }));
  function isRepeat(detection: PhotoPoint): boolean {
    const declinationRad = computeDeclinationRad(detection);
    return paths.some(
      (path) =>
        Math.abs(path.declinationRad - declinationRad) < toleranceRad &&
        computeDistancePx(path.point, detection) > MIN_TRAIL_LENGTH_PX,
    );
  }

  const matchedPoints = new Set(matches.map(({ point }) => point));
  const unmatchedPoints = detections
    .filter((point) => !matchedPoints.has(point))
    .slice(0, TESTED_DETECTION_COUNT);
  const repeatCount = unmatchedPoints.filter(isRepeat).length;
  return repeatCount >= Math.max(MIN_REPEAT_COUNT, MIN_REPEAT_SHARE * unmatchedPoints.length);
}
