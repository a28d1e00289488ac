import { type FrameFit, getMatchRadiusPx } from './growFit';

const MAX_RESIDUAL_RMS_PX = 2;
const MAX_BRIGHT_COUNT = 30;

/** Residuals are in match radii, where chance matches have an RMS of 0.7 and true ones about 0.15. */
const COMPLETE_FIT = { minExplainedShare: 0.8, maxResidual: 0.3 };
/** A fit that holds in only part of the frame explains few stars, and its residual grows toward that part's edge. */
const PARTIAL_FIT = { maxExplainedShare: 0.7, minResidual: 0.4 };
/** A fit that finds a larger share of the frame's bright stars leaves no room for a second sky. */
const MIN_FULL_FRAME_SHARE = 0.7;
/** A fit that matches a smaller share of all detections is a minor feature of the photo. */
const MIN_MAJOR_SHARE = 0.1;
/** A minor fit that finds fewer of the frame's bright stars rests on a strip of sky, as in a view of a city. */
const MIN_OPEN_SKY_SHARE = 0.5;

/** Returns the matched share of the brightest catalog stars in the frame, or of the brightest detections. */
function computeBrightShare({ matches }: FrameFit, rankKey: 'starRank' | 'detectionRank'): number {
  const count = Math.min(MAX_BRIGHT_COUNT, matches.length);
  return matches.filter((match) => match[rankKey] < count).length / count;
}

/** Takes the larger share, because the ground hides catalog stars and lights add detections. */
function computeExplainedShare(fit: FrameFit): number {
  return Math.max(computeBrightShare(fit, 'starRank'), computeBrightShare(fit, 'detectionRank'));
}

function computeRelativeResidual({ camera, residualRmsPx }: FrameFit): number {
  return residualRmsPx / getMatchRadiusPx(camera);
}

function isMinorFit({ matches, detectionCount }: FrameFit): boolean {
  return matches.length < MIN_MAJOR_SHARE * detectionCount;
}

/** Returns whether `fit` may be the sky's reflection in water, which is mirrored and shows fewer stars. */
export function mayBeReflection(fit: FrameFit): boolean {
  return (
    computeBrightShare(fit, 'starRank') < MIN_FULL_FRAME_SHARE && (fit.camera.isMirrored || isMinorFit(fit))
  );
}

/** Returns whether a fit that is not chance gives a correct overlay. */
export function isUsableFit(fit: FrameFit): boolean {
  const isPartial =
    computeExplainedShare(fit) < PARTIAL_FIT.maxExplainedShare &&
    computeRelativeResidual(fit) > PARTIAL_FIT.minResidual;
  const minSkyShare = fit.camera.isMirrored ? MIN_FULL_FRAME_SHARE : MIN_OPEN_SKY_SHARE;
  const isIncidental = isMinorFit(fit) && computeBrightShare(fit, 'starRank') < minSkyShare;
  return fit.residualRmsPx < MAX_RESIDUAL_RMS_PX && !isPartial && !isIncidental;
}

/** Returns whether `fit` explains so much, so precisely, that another fit of the same stars cannot be much better. */
export function isCompleteFit(fit: FrameFit): boolean {
  return (
    computeExplainedShare(fit) >= COMPLETE_FIT.minExplainedShare &&
    computeRelativeResidual(fit) <= COMPLETE_FIT.maxResidual
  );
}
