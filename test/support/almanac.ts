import fc from 'fast-check';

import { SUPPORTED_INTERVAL } from '@/core/astronomy/ephemerisLayout';
import { createObservingSite, type ObservingSite } from '@/core/astronomy/observingSite';
import type { Place } from '@/core/places/place';
import { MS_PER_MINUTE } from '@/core/time/intervals';
import type { TimeFormat } from '@/core/time/timeText';
import { getUtcOffsetLookup } from '@/core/time/timeZones';
import { createPlace } from '@dev/samplePlaces';

import { generateUniform } from './arbitraries';

export const REFERENCE_YEARS = { startMs: Date.UTC(2027, 0, 1), endMs: Date.UTC(2029, 0, 1) };
export const GRAZING_TOLERANCE_MS = 10 * MS_PER_MINUTE;

export function createSite(fields: Parameters<typeof createPlace>[0]): ObservingSite {
  return createObservingSite(createPlace(fields));
}

export function create24HourFormat(place: Pick<Place, 'timeZone'>): TimeFormat {
  return { getUtcOffsetMs: getUtcOffsetLookup(place), uses24HourClock: true };
}

export function expectNear(actual: number | null | undefined, expected: number, tolerance: number): void {
  expect(Math.abs((actual ?? NaN) - expected)).toBeLessThanOrEqual(tolerance);
}

/** Expects `actualMs` near an ISO 8601 time, or absent if `expectedTime` is. */
export function expectTimeNear(
  actualMs: number | null | undefined,
  expectedTime: string | null | undefined,
  toleranceMs = 2 * MS_PER_MINUTE,
): void {
  if (expectedTime) expectNear(actualMs, Date.parse(expectedTime), toleranceMs);
  else expect(actualMs ?? null).toBeNull();
}

/** Any place, weighted toward high latitudes, in a zone that need not suit its longitude. */
export const placeArbitrary = fc
  .record({
    latitudeDeg: fc.oneof(
      generateUniform(-90, 90),
      generateUniform(60, 90),
      generateUniform(-90, -60),
      fc.constantFrom(-90, -89.8, 0, 89.9, 90),
    ),
    longitudeDeg: fc.oneof(generateUniform(-180, 180), fc.constantFrom(-180, 0, 180)),
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    bortle: fc.integer({ min: 1, max: 9 }),
  })
  .map(createPlace);

export const supportedTimeArbitrary = generateUniform(
  SUPPORTED_INTERVAL.startMs,
  SUPPORTED_INTERVAL.endMs - 1,
).map(Math.floor);
