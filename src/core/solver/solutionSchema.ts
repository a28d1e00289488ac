import { z } from 'zod';

import type { CoverageGrid } from './coverage';
import type { PhotoCamera } from './photoCamera';

const vectorSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });
const pointSchema = z.object({ xPx: z.number(), yPx: z.number() });

export const photoCameraSchema: z.ZodType<PhotoCamera> = z.object({
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  focalLengthPx: z.number().positive(),
  principalPoint: pointSchema,
  aspectRatio: z.number().positive(),
  skew: z.number(),
  divisionDistortion: z.number(),
  quarticDistortion: z.number(),
  isMirrored: z.boolean(),
  j2000ToCamera: z.tuple([vectorSchema, vectorSchema, vectorSchema]),
});

export const coverageGridSchema: z.ZodType<CoverageGrid> = z
  .object({
    columnCount: z.int().positive(),
    rowCount: z.int().positive(),
    values: z.array(z.number().min(0).max(1)),
  })
  .refine(
    ({ columnCount, rowCount, values }) => values.length === columnCount * rowCount,
    'values must have columnCount × rowCount entries',
  );
