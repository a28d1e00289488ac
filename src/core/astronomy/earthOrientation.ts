import { MakeTime, Rotation_EQD_EQJ, SiderealTime } from 'astronomy-engine';

import { RADIANS_PER_DEGREE } from '@/core/math/angles';
import { type Matrix3, transformVector } from '@/core/math/matrix3';
import type { Vector3 } from '@/core/math/vector3';
import { MS_PER_DAY } from '@/core/time/intervals';

import {
  convertEnuToHorizontal,
  DEGREES_PER_HOUR,
  type HorizontalPosition,
  type Observer,
} from './coordinates';

const EARTH_ROTATION_DEG_PER_DAY = 360.98564736629;
const MAX_CACHED_DAY_COUNT = 512;

interface DailyOrientation {
  /** The axes of the true equator and equinox of date, in J2000. They move by under 0.3″ a day. */
  readonly axesOfDate: readonly Vector3[];
  /** Greenwich apparent sidereal time at 00:00 UT. */
  readonly siderealTimeDeg: number;
}

const orientationCache = new Map<number, DailyOrientation>();

function getDailyOrientation(epochDay: number): DailyOrientation {
  const cachedOrientation = orientationCache.get(epochDay);
  if (cachedOrientation) return cachedOrientation;

  const time = MakeTime(new Date(epochDay * MS_PER_DAY));
  const orientation = {
    axesOfDate: Rotation_EQD_EQJ(time).rot.map(([x, y, z]) => ({ x, y, z })),
    siderealTimeDeg: SiderealTime(time) * DEGREES_PER_HOUR,
  };
  if (orientationCache.size >= MAX_CACHED_DAY_COUNT) orientationCache.clear();
  orientationCache.set(epochDay, orientation);
  return orientation;
}

function combineVectors(a: Vector3, weightA: number, b: Vector3, weightB: number): Vector3 {
  return {
    x: a.x * weightA + b.x * weightB,
    y: a.y * weightA + b.y * weightB,
    z: a.z * weightA + b.z * weightB,
  };
}

/** Returns the rotation from J2000 to the observer's ENU frame: precession, nutation and the Earth's rotation. */
export function computeJ2000ToEnuRotation(observer: Observer, timeMs: number): Matrix3 {
  const fractionalDay = timeMs / MS_PER_DAY;
  const epochDay = Math.round(fractionalDay);
  const { axesOfDate, siderealTimeDeg } = getDailyOrientation(epochDay);
  const localSiderealRad =
    (siderealTimeDeg + (fractionalDay - epochDay) * EARTH_ROTATION_DEG_PER_DAY + observer.longitudeDeg) *
    RADIANS_PER_DEGREE;
  const sinSidereal = Math.sin(localSiderealRad);
  const cosSidereal = Math.cos(localSiderealRad);
  const sinLatitude = Math.sin(observer.latitudeDeg * RADIANS_PER_DEGREE);
  const cosLatitude = Math.cos(observer.latitudeDeg * RADIANS_PER_DEGREE);
  const meridianOnEquator = combineVectors(axesOfDate[0], cosSidereal, axesOfDate[1], sinSidereal);
  return [
    combineVectors(axesOfDate[0], -sinSidereal, axesOfDate[1], cosSidereal),
    combineVectors(meridianOnEquator, -sinLatitude, axesOfDate[2], cosLatitude),
    combineVectors(meridianOnEquator, cosLatitude, axesOfDate[2], sinLatitude),
  ];
}

/** Returns the altitude, without refraction, and azimuth of a fixed direction such as a star's. */
export function convertJ2000ToHorizontal(
  directionJ2000: Vector3,
  observer: Observer,
  timeMs: number,
): HorizontalPosition {
  return convertEnuToHorizontal(transformVector(computeJ2000ToEnuRotation(observer, timeMs), directionJ2000));
}
