import { z } from 'zod';

import { USAGE_FEATURES } from './usageFeatures';

const MAX_OS_MAJOR_VERSION = 999;
const IDENTIFIER_PATTERN = /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)*$/i;
const SEMANTIC_VERSION_PATTERN = /^\d{1,4}\.\d{1,4}\.\d{1,4}([-+][\w.+-]+)?$/;

/** Maps an identifier that is not in `knownNames`, as a newer app may send, to `other`. */
function createOpenEnumSchema<const Name extends string>(knownNames: readonly Name[]) {
  return z
    .stringFormat('identifier', IDENTIFIER_PATTERN, {
      error: `must be an identifier such as ${knownNames[0]}`,
    })
    .transform((name) => knownNames.find((knownName) => knownName === name) ?? ('other' as const));
}

/**
 * The output holds only known names, integers and a digest, so it cannot hold coordinates or typed text.
 * Unknown fields and a version's suffix are removed rather than rejected, so that a newer app's event still counts.
 */
export const usageEventSchema = z.object({
  feature: createOpenEnumSchema(USAGE_FEATURES),
  deviceId: z.hash('sha256', { error: 'must be a SHA-256 digest of 64 hexadecimal digits' }).toLowerCase(),
  device: z.object({
    platform: createOpenEnumSchema(['ios', 'android']),
    /** 0 if unknown. */
    osMajorVersion: z.int().min(0).max(MAX_OS_MAJOR_VERSION),
    formFactor: createOpenEnumSchema(['phone', 'tablet']),
    appVersion: z
      .stringFormat('version', SEMANTIC_VERSION_PATTERN, { error: 'must be a version such as 2.0.0' })
      .transform((version) => version.split(/[-+]/)[0]),
  }),
});

export type UsageEvent = z.infer<typeof usageEventSchema>;
