const DEGREES_PER_HOUR = 15;

/**
 * Returns the fixed-offset IANA zone nearest to `longitudeDeg` / 15 hours, for a `longitudeDeg` in [-180, 180].
 * The sign in these identifiers is inverted: `Etc/GMT-9` is 9 hours ahead of UTC.
 */
export function estimateTimeZone(longitudeDeg: number): string {
  const offsetHours = Math.round(Math.abs(longitudeDeg) / DEGREES_PER_HOUR);
  if (offsetHours === 0) return 'Etc/GMT';
  return `Etc/GMT${longitudeDeg > 0 ? '-' : '+'}${offsetHours}`;
}
