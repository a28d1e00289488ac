import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { Observer } from '@/core/astronomy/coordinates';
import { clampValue } from '@/core/math/scalars';

const MODEL_START_MS = Date.UTC(MODEL_EPOCH, 0, 1);
const MODEL_END_MS = Date.UTC(MODEL_VALID_UNTIL, 0, 1) - 1;
const SEA_LEVEL_KM = 0;

/**
 * Returns the true azimuth of magnetic north, in [-180, 180], from the World Magnetic Model.
 * `timeMs` is the device's time, never a previewed one. It is clamped to the model's validity period,
 * because the linear secular variation diverges outside it.
 */
export function computeMagneticDeclinationDeg(
  { latitudeDeg, longitudeDeg }: Observer,
  timeMs: number,
): number {
  const modelDate = new Date(clampValue(timeMs, MODEL_START_MS, MODEL_END_MS));
  return magvar(latitudeDeg, longitudeDeg, SEA_LEVEL_KM, modelDate);
}
