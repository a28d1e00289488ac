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
  toleranceFactor: 2,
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
    toleranceFactor: 2,
    offsetX: offset * Math.cos((2 * Math.PI * index) / directionCount),
    offsetY: offset * Math.sin((2 * Math.PI * index) / directionCount),
  }));
}

/** Off-centre crops of wide photos. */
const CROP_FAMILIES = [...listOffCenterFamilies(0.25, 4, 45, 100), ...listOffCenterFamilies(0.5, 8, 28, 85)];

const PLAN = [
  [0, 0, 600, 3],
  [1.5, 0, 700, 1],
  [1, 1, 400, 1],
  [0.5, 2, 700, 1],
  [0.75, 0, 1000, 0],
  [0.5, 3, 600, 0],
];
export const SEARCH_PASSES: readonly SearchPass[] = PLAN.map(
  ([clutterExponent, kind, budget, maxInterloperCount]) => ({
    clutterExponent,
    workBudget: budget * 1000,
    maxInterloperCount,
    lensFamilies: [
      [STANDARD_FAMILY],
      BARREL_FAMILIES,
      CROP_FAMILIES,
      [{ minFovDeg: 9, maxFovDeg: 30, toleranceFactor: 5 }],
      [{ ...STANDARD_FAMILY, minFovDeg: 30 }],
    ][kind],
  }),
);
