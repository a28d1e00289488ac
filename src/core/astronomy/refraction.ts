import { Refraction } from 'astronomy-engine';

/**
 * Returns the angle by which a standard atmosphere raises an object at the geometric `altitudeDeg`: 0.48° at 0°.
 * Below -1° it decreases linearly to 0 at the nadir, so it is continuous over [-90, 90].
 */
export function computeRefractionDeg(altitudeDeg: number): number {
  return Refraction('normal', altitudeDeg);
}
