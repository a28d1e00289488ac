import { estimateUtcOffsetHours } from '@/core/time/timeZones';

/**
 * Returns the fixed-offset IANA zone nearest to `longitudeDeg` / 15 hours, for a `longitudeDeg` in [-180, 180].
 * The sign in these identifiers is inverted: `Etc/GMT-9` is 9 hours ahead of UTC.
 */
export function estimateTimeZone(longitudeDeg: number): string {
  const offsetHours = estimateUtcOffsetHours(longitudeDeg);
  if (offsetHours === 0) return 'Etc/GMT';
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
