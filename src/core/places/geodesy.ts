import type { Observer } from '@/core/astronomy/coordinates';
import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from '@/core/math/angles';

const MEAN_EARTH_RADIUS_KM = 6371.0088;

/** The length of one degree of a great circle. */
export const KM_PER_DEGREE = MEAN_EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns the great-circle distance on a sphere, which is within 0.6% of the distance on the ellipsoid. */
export function computeDistanceKm(origin: Observer, destination: Observer): number {
  const originLatitudeRad = origin.latitudeDeg * RADIANS_PER_DEGREE;
  const destinationLatitudeRad = destination.latitudeDeg * RADIANS_PER_DEGREE;
  const latitudeSine = Math.sin((destinationLatitudeRad - originLatitudeRad) / 2);
  const longitudeSine = Math.sin(((destination.longitudeDeg - origin.longitudeDeg) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(originLatitudeRad) * Math.cos(destinationLatitudeRad) * longitudeSine * longitudeSine;
  return 2 * MEAN_EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), from true north through east. */
export function computeBearingDeg(origin: Observer, destination: Observer): number {
  // At a pole the formula depends on the arbitrary longitude of `origin`.
  if (origin.latitudeDeg === 90) return 180;
  if (origin.latitudeDeg === -90) return 0;

  const originLatitudeRad = origin.latitudeDeg * RADIANS_PER_DEGREE;
  const destinationLatitudeRad = destination.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (destination.longitudeDeg - origin.longitudeDeg) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDeltaRad) * Math.cos(destinationLatitudeRad);
  const north =
    Math.cos(originLatitudeRad) * Math.sin(destinationLatitudeRad) -
    Math.sin(originLatitudeRad) * Math.cos(destinationLatitudeRad) * Math.cos(longitudeDeltaRad);
  return normalizeDegrees(Math.atan2(east, north) * DEGREES_PER_RADIAN);
}
