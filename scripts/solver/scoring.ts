import { convertEquatorialToVector } from '@/core/astronomy/coordinates';
import { computePercentile } from '@/core/math/scalars';
import {
  computeDistancePx,
  getLongEdgePx,
  type PhotoSize,
  WORKING_LONG_EDGE_PX,
} from '@/core/photos/photoSize';
import { type PhotoCamera, projectJ2000ToPhoto } from '@/core/solver/photoCamera';

import type { CheckStar, ManifestEntry } from './manifest';

const VERDICTS = ['correct', 'imprecise', 'missed', 'wrong', 'refused', 'unscored'] as const;

export type Verdict = (typeof VERDICTS)[number];

const CORRECT_PERCENTILE = 80;
const MAX_CORRECT_ERROR_PX = 4;
const MAX_IMPRECISE_MEDIAN_ERROR_PX = 20;
export const MIN_CORRECT_PERCENT = 95;

/** Returns each check star's distance from where the overlay draws it, scaled to 1600 px on the long edge. */
export function measureOverlayErrorsPx(
  camera: PhotoCamera,
  fullSize: PhotoSize,
  checkStars: readonly CheckStar[],
): number[] {
  const scale = WORKING_LONG_EDGE_PX / getLongEdgePx(fullSize);
  return checkStars.map((star) => {
    const point = projectJ2000ToPhoto(camera, convertEquatorialToVector(star), fullSize);
    return point ? scale * computeDistancePx(point, star) : Infinity;
  });
}

/** `errorsPx` is null for a photo that was not solved. */
export function judgeResult(
  expected: ManifestEntry['expected'],
  errorsPx: readonly number[] | null,
): Verdict {
  if (expected === 'unknown') return 'unscored';
  if (expected === 'failed') return errorsPx ? 'wrong' : 'refused';
  if (!errorsPx) return 'missed';
  if (computePercentile(errorsPx, CORRECT_PERCENTILE) <= MAX_CORRECT_ERROR_PX) return 'correct';
  return computePercentile(errorsPx, 50) > MAX_IMPRECISE_MEDIAN_ERROR_PX ? 'wrong' : 'imprecise';
}

/** Returns the count of each verdict, and whether none is wrong and at least `MIN_CORRECT_PERCENT` are correct. */
export function summarizeVerdicts(verdicts: readonly Verdict[]): {
  counts: Record<string, number>;
  isPassing: boolean;
} {
  const countVerdict = (verdict: Verdict) => verdicts.filter((other) => other === verdict).length;
  const solvableCount = countVerdict('correct') + countVerdict('imprecise') + countVerdict('missed');
  return {
    counts: Object.fromEntries(VERDICTS.map((verdict) => [verdict, countVerdict(verdict)])),
    isPassing:
      countVerdict('wrong') === 0 && 100 * countVerdict('correct') >= MIN_CORRECT_PERCENT * solvableCount,
  };
}
