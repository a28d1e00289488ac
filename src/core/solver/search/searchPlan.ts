import type { LensFamily } from './lensHypotheses';

export interface SearchPass {
  readonly lensFamilies: readonly LensFamily[];
  /** Detections are ranked by strength / clutter ^ `clutterExponent`. */
  readonly clutterExponent: number;
  /** More interlopers tolerate more false and misranked detections; fewer reach smaller parts of the frame. */
  readonly maxInterloperCount: number;
  /** In the units of `WORK_COSTS`. */
  readonly workBudget: number;
}

/** 10° to 120°, with a margin. */
const STANDARD_FAMILY: LensFamily = { minFovDeg: 8.5, maxFovDeg: 130, toleranceFactor: 1 };

/** From an action camera's barrel distortion to a fisheye. */
const BARREL_FAMILIES = [-0.12, -0.3].map((divisionDistortion): LensFamily => ({
  minFovDeg: 50,
  maxFovDeg: 115,
  toleranceFactor: 2.5,
  divisionDistortion,
}));

function listOffCenterFamilies(
  offset: number,
  directionCount: number,
  minFovDeg: number,
  maxFovDeg: number,
): LensFamily[] {
  return Array.from({ length: directionCount }, (_, index) => ({
    minFovDeg,
    maxFovDeg,
    toleranceFactor: 2.5,
    offsetX: offset * Math.cos((2 * Math.PI * index) / directionCount),
    offsetY: offset * Math.sin((2 * Math.PI * index) / directionCount),
  }));
}

/** Off-centre crops of wide photos. */
const CROP_FAMILIES = [...listOffCenterFamilies(0.25, 4, 45, 100), ...listOffCenterFamilies(0.5, 8, 28, 85)];

/** A narrow crop from the side of a wide photo is evenly stretched by a few percent. */
const STRETCHED_FAMILY: LensFamily = { minFovDeg: 9, maxFovDeg: 30, toleranceFactor: 7 };

/** The likeliest and cheapest passes come first. The first one solves nearly every unedited photo. */
export const SEARCH_PASSES: readonly SearchPass[] = [
  { lensFamilies: [STANDARD_FAMILY], clutterExponent: 0, maxInterloperCount: 0, workBudget: 400_000 },
  { lensFamilies: [STANDARD_FAMILY], clutterExponent: 1.5, maxInterloperCount: 0, workBudget: 450_000 },
  { lensFamilies: [STANDARD_FAMILY], clutterExponent: 0.5, maxInterloperCount: 3, workBudget: 750_000 },
  { lensFamilies: BARREL_FAMILIES, clutterExponent: 1, maxInterloperCount: 0, workBudget: 350_000 },
  { lensFamilies: CROP_FAMILIES, clutterExponent: 0.5, maxInterloperCount: 0, workBudget: 500_000 },
  { lensFamilies: [STANDARD_FAMILY], clutterExponent: 0.75, maxInterloperCount: 1, workBudget: 450_000 },
  { lensFamilies: [STRETCHED_FAMILY], clutterExponent: 0.5, maxInterloperCount: 0, workBudget: 450_000 },
];
