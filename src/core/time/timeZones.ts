import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from './intervals';

/** Returns local time minus UTC at `timeMs`. */
export type GetUtcOffsetMs = (timeMs: number) => number;

const DEGREES_PER_ZONE = 15;

/** For zones that an older operating system lacks, an earlier name or a zone with the same current rules. */
const ZONE_ALIASES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

const lookupCache = new Map<string, GetUtcOffsetMs | null>();

/** Returns null if the operating system does not know `timeZone`. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hourCycle: 'h23',
    });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Reads the digit groups of `format`, because `formatToParts` mislabels fields on Hermes for iOS. */
function computeUtcOffsetMs(zoneFormat: Intl.DateTimeFormat, timeMs: number): number {
  const wholeSecondMs = Math.floor(timeMs / MS_PER_SECOND) * MS_PER_SECOND;
  const digitGroups = zoneFormat.format(wholeSecondMs).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute, second] = digitGroups.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - wholeSecondMs;
}

/**
 * Caches the offset at each UTC midnight, because `format` is a native call on Hermes. No zone changes its offset twice
 * in a day, so only an instant between two different offsets needs a call of its own.
 */
function createUtcOffsetLookup(zoneFormat: Intl.DateTimeFormat): GetUtcOffsetMs {
  const midnightOffsetsMs = new Map<number, number>();

  function getMidnightOffsetMs(epochDay: number): number {
    const offsetMs = midnightOffsetsMs.get(epochDay) ?? computeUtcOffsetMs(zoneFormat, epochDay * MS_PER_DAY);
    midnightOffsetsMs.set(epochDay, offsetMs);
    return offsetMs;
  }

  return (timeMs) => {
    const epochDay = Math.floor(timeMs / MS_PER_DAY);
    const offsetMs = getMidnightOffsetMs(epochDay);
    return offsetMs === getMidnightOffsetMs(epochDay + 1) ? offsetMs : computeUtcOffsetMs(zoneFormat, timeMs);
  };
}

/** Returns the offset function of an IANA zone, or null if the operating system knows neither it nor an alias. */
export function findUtcOffsetLookup(timeZone: string): GetUtcOffsetMs | null {
  if (!lookupCache.has(timeZone)) {
    const alias = ZONE_ALIASES.get(timeZone);
    const zoneFormat = createZoneFormat(timeZone) ?? (alias ? createZoneFormat(alias) : null);
    lookupCache.set(timeZone, zoneFormat && createUtcOffsetLookup(zoneFormat));
  }
  return lookupCache.get(timeZone) ?? null;
}

/** Returns longitude/15 rounded to whole hours. */
export function estimateUtcOffsetHours(longitudeDeg: number): number {
  return Math.round(longitudeDeg / DEGREES_PER_ZONE);
}

/** Returns the offset function of a place's zone. An unknown zone falls back to longitude/15, or else to UTC. */
export function getUtcOffsetLookup({
  timeZone,
  longitudeDeg = 0,
}: {
  readonly timeZone: string;
  readonly longitudeDeg?: number;
}): GetUtcOffsetMs {
  return findUtcOffsetLookup(timeZone) ?? (() => estimateUtcOffsetHours(longitudeDeg) * MS_PER_HOUR);
}
