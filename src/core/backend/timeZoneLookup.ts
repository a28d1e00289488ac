import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const IANA_IDENTIFIER_PATTERN = /^[A-Za-z][\w+-]{0,31}(\/[\w+-]{1,32}){0,2}$/;

/** The pattern comes first because `Number` maps an empty string to 0 and accepts hexadecimal. */
function createCoordinateSchema(limitDeg: number) {
  const error = `must be a decimal number in [-${limitDeg}, ${limitDeg}]`;
  return z
    .stringFormat('decimal', DECIMAL_PATTERN, { error })
    .transform(Number)
    .pipe(z.number({ error }).min(-limitDeg).max(limitDeg));
}

export const timeZoneQuerySchema = z.object({
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
});

export const timeZoneResponseSchema = z.object({ timeZone: z.string().regex(IANA_IDENTIFIER_PATTERN) });
