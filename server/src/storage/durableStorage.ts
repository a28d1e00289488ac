import { rm } from 'node:fs/promises';
import path from 'node:path';

import { HttpError } from '@server/errors';

import type { Database } from './database';
import {
  checkPhotoDirectory,
  createTemporaryPath,
  getPhotoFileName,
  renameFileDurably,
  writeFileDurably,
} from './photoFiles';
import type { Storage, Upload } from './storage';

/** The no-op update waits for a concurrent insert of the same chart, then locks and returns the existing row. */
const UPSERT_PHOTO = `
  INSERT INTO chart_photos (chart_id, app_version, file_name, size_bytes) VALUES ($1, $2, $3, $4)
  ON CONFLICT (chart_id) DO UPDATE SET chart_id = excluded.chart_id
  RETURNING id, file_name AS "fileName"`;

const INSERT_USAGE_EVENT = `
  INSERT INTO usage_events (feature, device_id, platform, os_major_version, form_factor, app_version)
  VALUES ($1, $2, $3, $4, $5, $6)`;

export function createDurableStorage(database: Database, photoDirectory: string): Storage {
  /** The rename precedes the commit, so a committed row always has its file. */
  function commitPhoto(upload: Upload, temporaryPath: string): Promise<string> {
    const fileName = getPhotoFileName(upload);
    return database.runTransaction(async (runQuery) => {
      const values = [upload.chartId, upload.appVersion, fileName, upload.sizeBytes];
      const [row] = (await runQuery<{ id: string; fileName: string }>(UPSERT_PHOTO, values)).rows;
      if (row.fileName === fileName) {
        await renameFileDurably(temporaryPath, path.join(photoDirectory, fileName));
      }
      return row.id;
    });
  }

  return {
    async storePhoto(receiveUpload) {
      const temporaryPath = createTemporaryPath(photoDirectory);
      try {
        // The body is complete before the transaction starts, so a slow client holds no database connection.
        const upload = await receiveUpload((chunks) => writeFileDurably(temporaryPath, chunks));
        return await commitPhoto(upload, temporaryPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async storeUsageEvent({ feature, deviceId, device }) {
      const deviceValues = [device.platform, device.osMajorVersion, device.formFactor, device.appVersion];
      await database.runQuery(INSERT_USAGE_EVENT, [feature, deviceId, ...deviceValues]);
    },

    async checkHealth() {
      await database.runQuery('SELECT 1');
      await checkPhotoDirectory(photoDirectory).catch((cause: unknown) => {
        throw new HttpError(503, 'The photo directory is unavailable', { cause });
      });
    },
  };
}
