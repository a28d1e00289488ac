import path from 'node:path';

import { z } from 'zod';

import { formatIssues } from './validation';

const MAX_PORT = 65_535;
const MAX_RATE_LIMIT = 1_000_000_000;

function createIntegerSchema(minimum: number, maximum: number) {
  const error = `must be an integer in [${minimum}, ${maximum}]`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number(error).min(minimum).max(maximum));
}

function createListSchema(isValidItem: (item: string) => boolean, itemDescription: string) {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((items) => items.every(isValidItem), `must be a comma-separated list of ${itemDescription}`);
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A /0 range is invalid because it would let any client choose its address with X-Forwarded-For. */
function isProxyAddress(value: string): boolean {
  return proxySchema.safeParse(value).success && !value.endsWith('/0');
}

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

export const listenSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, MAX_PORT).default(3000),
});

export const storageSettingsSchema = z.object({
  DATABASE_URL: z.stringFormat('postgresUrl', /^postgres(ql)?:\/\//, {
    error: 'must be set to a URL of the form postgres://user:password@host:5432/database',
  }),
  PHOTO_DIRECTORY: z.string().default(path.join(__dirname, '..', 'photos')),
});

export const httpSettingsSchema = z.object({
  TRUST_PROXY: createListSchema(isProxyAddress, "the proxies' IP addresses or CIDR ranges").optional(),
  CORS_ORIGIN: createListSchema(isOrigin, 'origins such as https://example.com').optional(),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, MAX_RATE_LIMIT).default(30_000),
  UPLOAD_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, MAX_RATE_LIMIT).default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export const serverSettingsSchema = z.object({
  ...storageSettingsSchema.shape,
  ...listenSettingsSchema.shape,
  ...httpSettingsSchema.shape,
});

export type HttpSettings = z.infer<typeof httpSettingsSchema>;

/** Treats a blank variable as unset. Throws one error that names each invalid variable, without its value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(formatIssues(result.error));
  return result.data;
}
