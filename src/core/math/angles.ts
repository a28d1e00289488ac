export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns `angleDeg` wrapped to [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns `angleDeg` wrapped to [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  return normalizeDegrees(angleDeg + 180) - 180;
}
