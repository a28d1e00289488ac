import { z } from 'zod';

import { isSupportedTime, UNSUPPORTED_DATE_MESSAGE } from '@/core/astronomy/ephemerisLayout';
import { findUtcOffsetLookup } from '@/core/time/timeZones';

const UTC_OFFSET_PATTERN = /([+-]\d{2}):?(\d{2})$/;

/** Adds the "T", seconds, offset colon or "Z" that a typed or exported time may lack. */
function normalizeTimeText(text: string): string {
  const isoText = text.replace(
    /[ T](\d{2}:\d{2})(:\d{2})?/,
    (_, clockTime, seconds = ':00') => `T${clockTime}${seconds}`,
  );
  if (UTC_OFFSET_PATTERN.test(isoText)) return isoText.replace(UTC_OFFSET_PATTERN, '$1:$2');
  return isoText.endsWith('Z') ? isoText : `${isoText}Z`;
}

const timeSchema = z
  .string()
  .trim()
  .transform(normalizeTimeText)
  .pipe(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'Expected an ISO 8601 time, such as 2027-01-09T21:00:00Z',
    }),
  )
  .transform(Date.parse)
  .refine(isSupportedTime, UNSUPPORTED_DATE_MESSAGE);

const querySchema = z
  .object({
    latitudeDeg: z.number().min(-90).max(90),
    longitudeDeg: z.number().min(-180).max(180),
    timeUtc: timeSchema,
    timeZone: z
      .string()
      .trim()
      .refine(findUtcOffsetLookup, 'Expected an IANA time zone, such as Europe/London'),
    hipIds: z.array(z.int().positive()).nullish(),
    searchText: z.string().nullish(),
  })
  .transform(({ timeUtc, ...fields }) => ({ ...fields, timeMs: timeUtc }));

export type AlmanacQuery = z.output<typeof querySchema>;

/** Parses one line of JSON. A `timeUtc` without an offset is UTC. The error names every invalid field. */
export function parseQuery(line: string): AlmanacQuery {
  const result = querySchema.safeParse(JSON.parse(line.trim()));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${path.join('.') || 'query'}: ${message}`).join('; '),
  );
}
