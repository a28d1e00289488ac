import { z } from 'zod';

import { MS_PER_HOUR } from '@/core/time/intervals';

/** GET returns the stand-in's `Faults`. POST takes any of their fields as JSON and returns the result. */
export const FAULTS_PATH = '/faults';

export const faultsSchema = z.strictObject({
  /** The delay before each API response. */
  delayMs: z.int().min(0).max(MS_PER_HOUR),
  /** The status of each API response, or null for normal responses. */
  errorStatus: z.literal([403, 500]).nullable(),
});

export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = { delayMs: 0, errorStatus: null };
