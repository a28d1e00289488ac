import type { z } from 'zod';

import { HttpError } from './errors';

/** Returns one line that names each invalid field. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Throws a 400 error if `input` does not match `schema`. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, formatIssues(result.error));
  return result.data;
}
