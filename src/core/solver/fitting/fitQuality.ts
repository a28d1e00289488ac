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
/** The width of a strip along an edge, as a share of the frame, that is too little sky to extrapolate from. */
const EDGE_STRIP_SHARE = 1 / 6;
/** Faint stars often match lights by chance, so only the brightest matches locate the sky, and one may be false. */
const SKY_LOCATING_MATCH_COUNT = 8;
const MAX_FALSE_MATCH_COUNT = 1;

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

/** Returns whether the sky is only a strip along one edge, as above a city seen from a hill. */
function isConfinedToEdge({ camera, matches }: FrameFit): boolean {
  const points = matches.slice(0, SKY_LOCATING_MATCH_COUNT).map(({ point }) => point);
  const distancesByEdge = [
    points.map(({ xPx }) => xPx / camera.widthPx),
    points.map(({ xPx }) => 1 - xPx / camera.widthPx),
    points.map(({ yPx }) => yPx / camera.heightPx),
    points.map(({ yPx }) => 1 - yPx / camera.heightPx),
  ];
  return distancesByEdge.some(
    (distances) =>
      distances.filter((distance) => distance > EDGE_STRIP_SHARE).length <= MAX_FALSE_MATCH_COUNT,
  );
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
  const isReflection = fit.camera.isMirrored && mayBeReflection(fit);
  const isIncidental = isMinorFit(fit) && (isReflection || isConfinedToEdge(fit));
  return fit.residualRmsPx < MAX_RESIDUAL_RMS_PX && !isPartial && !isIncidental;
}

/** Returns whether `fit` explains so much, so precisely, that another fit of the same stars cannot be much better. */
export function isCompleteFit(fit: FrameFit): boolean {
  return (
    computeExplainedShare(fit) >= COMPLETE_FIT.minExplainedShare &&
    computeRelativeResidual(fit) <= COMPLETE_FIT.maxResidual
  );
}
