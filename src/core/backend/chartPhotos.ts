import { z } from 'zod';

/** The server deletes a photo this many days after receiving it. The consent sheet states the period. */
export const RETENTION_DAYS = 90;

export const MAX_PHOTO_SIZE_MB = 25;
export const MAX_PHOTO_SIZE_BYTES = MAX_PHOTO_SIZE_MB * 1024 * 1024;

/** The name of the multipart file part. */
export const PHOTO_PART_NAME = 'photo';

/** The multipart text fields of an upload. */
export const chartPhotoFieldsSchema = z.strictObject({
  chartId: z.guid('must be a UUID').toLowerCase(),
  appVersion: z.stringFormat('version', /^\d{1,4}(\.\d{1,4}){0,3}([-+][\w.+-]{1,32})?$/, {
    error: 'must be a version such as 2.0.0',
  }),
});

export type ChartPhotoFields = z.infer<typeof chartPhotoFieldsSchema>;

export const chartPhotoResponseSchema = z.object({ id: z.guid() });
