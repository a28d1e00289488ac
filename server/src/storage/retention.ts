import { rm } from 'node:fs/promises';
import path from 'node:path';

import { RETENTION_DAYS } from '@/core/backend/chartPhotos';
import { MS_PER_DAY } from '@/core/time/intervals';

import type { Database } from './database';
import { deleteStaleFiles, listPhotoFileNames } from './photoFiles';

/** Keeps each statement within the query timeout, however many rows have expired. */
const BATCH_ROW_COUNT = 1000;

function buildDeleteStatement(tableName: 'chart_photos' | 'usage_events'): string {
  return `
    DELETE FROM ${tableName} WHERE id = ANY (ARRAY(
      SELECT id FROM ${tableName} WHERE received_at < now() - interval '${RETENTION_DAYS} days'
      LIMIT ${BATCH_ROW_COUNT} FOR UPDATE SKIP LOCKED
    ))`;
}

/** The rows stay locked until their files are deleted, so a concurrent upload of the same chart keeps its file. */
function deletePhotoBatch(database: Database, photoDirectory: string): Promise<number> {
  return database.runTransaction(async (runQuery) => {
    const { rows } = await runQuery<{ fileName: string }>(
      `${buildDeleteStatement('chart_photos')} RETURNING file_name AS "fileName"`,
    );
    await Promise.all(rows.map(({ fileName }) => rm(path.join(photoDirectory, fileName), { force: true })));
    return rows.length;
  });
}

async function deleteEventBatch(database: Database): Promise<number> {
  return (await database.runQuery(buildDeleteStatement('usage_events'))).rowCount ?? 0;
}

async function deleteAllBatches(deleteBatch: () => Promise<number>): Promise<number> {
  let totalRowCount = 0;
  let batchRowCount: number;
  do {
    batchRowCount = await deleteBatch();
    totalRowCount += batchRowCount;
  } while (batchRowCount === BATCH_ROW_COUNT);
  return totalRowCount;
}

/**
 * Deletes files that a crash left without a row and that no retry replaced. They get the full retention period,
 * so that a wrong or restored database cannot cause the deletion of current photos.
 */
async function deleteOrphanFiles(database: Database, photoDirectory: string): Promise<number> {
  const orphanFileNames = new Set(await listPhotoFileNames(photoDirectory));
  const { rows } = await database.runQuery<{ fileName: string }>(
    'SELECT file_name AS "fileName" FROM chart_photos',
  );
  for (const { fileName } of rows) orphanFileNames.delete(fileName);
  return deleteStaleFiles(photoDirectory, [...orphanFileNames], RETENTION_DAYS * MS_PER_DAY);
}

/** Deletes what is older than the retention period and returns the counts. Safe to run concurrently. */
export async function deleteExpiredData(database: Database, photoDirectory: string) {
  return {
    photoCount: await deleteAllBatches(() => deletePhotoBatch(database, photoDirectory)),
    eventCount: await deleteAllBatches(() => deleteEventBatch(database)),
    orphanFileCount: await deleteOrphanFiles(database, photoDirectory),
  };
}
