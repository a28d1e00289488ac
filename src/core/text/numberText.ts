import { normalizeDegrees } from '@/core/math/angles';

/** Returns `value` with a typographic minus sign, which a value that rounds to zero does not get. */
export function formatSignedNumber(value: number, decimalCount: number): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) > 0 ? `−${digits}` : digits;
}

/** Returns whole degrees from "0°" to "359°". */
export function formatAzimuth(azimuthDeg: number): string {
  return `${normalizeDegrees(Math.round(azimuthDeg))}°`;
}
