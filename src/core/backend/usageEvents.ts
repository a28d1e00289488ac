import { z } from 'zod';

import { USAGE_FEATURES } from './usageFeatures';

const MAX_OS_MAJOR_VERSION = 999;

/** Every field is an enumeration, an integer or a fixed pattern, so none can hold coordinates or typed text. */
export const usageEventSchema = z.strictObject({
  feature: z.enum(USAGE_FEATURES),
  deviceId: z.hash('sha256', { error: 'must be a SHA-256 digest of 64 hexadecimal digits' }).toLowerCase(),
  device: z.strictObject({
    platform: z.enum(['ios', 'android', 'other']),
    /** 0 if unknown. */
    osMajorVersion: z.int().min(0).max(MAX_OS_MAJOR_VERSION),
    formFactor: z.enum(['phone', 'tablet', 'other']),
    appVersion: z.stringFormat('version', /^\d{1,4}\.\d{1,4}\.\d{1,4}$/, {
      error: 'must be a version of three integers, such as 2.0.0',
    }),
  }),
});

export type UsageEvent = z.infer<typeof usageEventSchema>;
