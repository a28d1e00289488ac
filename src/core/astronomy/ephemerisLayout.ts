import { MS_PER_DAY, type TimeInterval } from '@/core/time/intervals';

import { BODY_IDS } from './bodies';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;
const YEARS_PER_FILE = 10;

/** The years 1900 to 2100 in UTC. `endMs` is exclusive. */
export const SUPPORTED_INTERVAL: TimeInterval = {
  startMs: Date.UTC(FIRST_YEAR, 0, 1),
  endMs: Date.UTC(LAST_YEAR + 1, 0, 1),
};

export const UNSUPPORTED_DATE_MESSAGE = `Starwend covers the years ${FIRST_YEAR} to ${LAST_YEAR}. Check the date.`;

export function isSupportedTime(timeMs: number): boolean {
  return timeMs >= SUPPORTED_INTERVAL.startMs && timeMs < SUPPORTED_INTERVAL.endMs;
}

const MARGIN_BEFORE_MS = 45 * MS_PER_DAY;
const MARGIN_AFTER_MS = 400 * MS_PER_DAY;

/** Extends `interval` by the range that a search starting inside it can reach, a year of events included. */
function addSearchMargins({ startMs, endMs }: TimeInterval): TimeInterval {
  return { startMs: startMs - MARGIN_BEFORE_MS, endMs: endMs + MARGIN_AFTER_MS };
}

/**
 * A table has one row for 00:00 UT of each day. A row holds x, y and z as Float32 for each of `BODY_IDS`, then the
 * magnitude of each of `PLANET_IDS` as an Int8 in tenths, then one byte of padding.
 */
export const MAGNITUDE_BYTE_OFFSET = BODY_IDS.length * 3 * Float32Array.BYTES_PER_ELEMENT;
export const BYTES_PER_ROW = MAGNITUDE_BYTE_OFFSET + 8;
export const MAGNITUDE_SCALE = 10;

/** A table with the rows from `startMs` up to, but excluding, `endMs`. */
export interface EphemerisFile extends TimeInterval {
  readonly assetPath: string;
}

function describeFile(firstYear: number): EphemerisFile {
  const tabulatedInterval = addSearchMargins(SUPPORTED_INTERVAL);
  return {
    assetPath: `data/ephemeris-${firstYear}.bin`,
    startMs: firstYear === FIRST_YEAR ? tabulatedInterval.startMs : Date.UTC(firstYear, 0, 1),
    endMs: firstYear === LAST_YEAR ? tabulatedInterval.endMs : Date.UTC(firstYear + YEARS_PER_FILE, 0, 1),
  };
}

/** Returns the consecutive files that cover `interval` and its search margins. */
export function listEphemerisFiles(interval: TimeInterval): EphemerisFile[] {
  const { startMs, endMs } = addSearchMargins(interval);
  const fileCount = (LAST_YEAR - FIRST_YEAR) / YEARS_PER_FILE + 1;
  return Array.from({ length: fileCount }, (_, index) =>
    describeFile(FIRST_YEAR + index * YEARS_PER_FILE),
  ).filter((file) => file.startMs <= endMs && file.endMs > startMs);
}
