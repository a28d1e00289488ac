import { z } from 'zod';

import { type Place, PLACE_SOURCES } from '@/core/places/place';

export const placeSchema: z.ZodType<Place> = z.object({
  id: z.string(),
  label: z.string(),
  region: z.string(),
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
  timeZone: z.string(),
  isTimeZoneEstimated: z.boolean(),
  bortle: z.int().min(1).max(9),
  source: z.enum(PLACE_SOURCES),
});
