import type { Database } from './database';

interface StoredPhoto {
  readonly id: string;
  readonly chartId: string;
  readonly appVersion: string;
  readonly fileName: string;
  readonly sizeBytes: number;
  readonly receivedAt: Date;
}

interface UsageCount {
  readonly feature: string;
  readonly eventCount: number;
  readonly deviceCount: number;
}

/** Returns the oldest photo first. */
export async function listStoredPhotos(database: Database): Promise<StoredPhoto[]> {
  const { rows } = await database.runQuery<StoredPhoto>(`
    SELECT id, chart_id AS "chartId", app_version AS "appVersion", file_name AS "fileName",
      size_bytes AS "sizeBytes", received_at AS "receivedAt"
    FROM chart_photos ORDER BY received_at`);
  return rows;
}

/** Returns the most used feature first. */
export async function countUsageByFeature(database: Database): Promise<UsageCount[]> {
  const { rows } = await database.runQuery<UsageCount>(`
    SELECT feature, count(*)::integer AS "eventCount", count(DISTINCT device_id)::integer AS "deviceCount"
    FROM usage_events GROUP BY feature ORDER BY "eventCount" DESC, feature`);
  return rows;
}
