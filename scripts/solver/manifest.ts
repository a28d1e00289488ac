import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

const checkStarSchema = z.object({ raDeg: z.number(), decDeg: z.number(), xPx: z.number(), yPx: z.number() });

const manifestEntrySchema = z.discriminatedUnion('expected', [
  z.object({ file: z.string(), expected: z.literal('solved'), checkStars: z.array(checkStarSchema).min(1) }),
  z.object({ file: z.string(), expected: z.literal('failed') }),
  z.object({ file: z.string(), expected: z.literal('unknown') }),
]);

/** A catalog star and its measured position in the full-size upright photo. */
export type CheckStar = z.infer<typeof checkStarSchema>;
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export function getManifestPath(directory: string): string {
  return path.join(directory, 'manifest.json');
}

export async function readManifest(directory: string): Promise<ManifestEntry[]> {
  const manifestPath = getManifestPath(directory);
  const parsed = z
    .array(manifestEntrySchema)
    .min(1)
    .safeParse(JSON.parse(await readFile(manifestPath, 'utf8')));
  if (!parsed.success) throw new Error(`${manifestPath} is invalid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}
