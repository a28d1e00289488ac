import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { MS_PER_MINUTE } from '@/core/time/intervals';
import type { Backend } from '@/services/backend';
import { createSeededRandom } from '@scripts/support/seededRandom';

import { runConcurrently, SAMPLE_APP_VERSION } from './workload';

const UPLOAD_COUNT = 1000;
const UPLOAD_CONCURRENCY = 50;
const UPLOADS_PER_ABORT = 7;
const UPLOADS_PER_CONNECTION_DROP = 90;
const UPLOADS_PER_KILL = 400;
const MAX_ABORT_DELAY_MS = 1000;
const RETRY_DELAY_MS = 250;
const RUN_TIMEOUT_MS = 5 * MS_PER_MINUTE;

interface FaultInjector {
  killAndRestartServer(): Promise<void>;
  /** Returns the number of dropped database connections. */
  dropConnections(): Promise<number>;
}

/**
 * Uploads 1,000 photos, 50 at a time, while injecting faults, and retries each until it is acknowledged.
 * The `photoUri` of an upload is its index, which is also its index in the returned `photoIds`.
 */
export async function uploadWithFaults(backend: Backend, faultInjector: FaultInjector) {
  const deadlineMs = Date.now() + RUN_TIMEOUT_MS;
  const photoIds: string[] = [];
  const faultCounts = { abortCount: 0, retryCount: 0, killCount: 0, droppedConnectionCount: 0 };

  async function uploadUntilAcknowledged(photoIndex: number): Promise<string> {
    const upload = { photoUri: String(photoIndex), chartId: randomUUID(), appVersion: SAMPLE_APP_VERSION };
    if (photoIndex % UPLOADS_PER_ABORT === 0) {
      const abortDelayMs = Math.round(createSeededRandom(photoIndex).sampleUniform(0, MAX_ABORT_DELAY_MS));
      const result = await backend.uploadChartPhoto(upload, AbortSignal.timeout(abortDelayMs));
      if (result.status === 'cancelled') faultCounts.abortCount++;
    }

    while (Date.now() < deadlineMs) {
      const result = await backend.uploadChartPhoto(upload);
      if (result.status === 'sent') return result.id;
      if (result.status !== 'retryLater') throw new Error(`Upload ${photoIndex}: ${JSON.stringify(result)}`);
      faultCounts.retryCount++;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`Upload ${photoIndex} was not acknowledged within ${RUN_TIMEOUT_MS} ms`);
  }

  await runConcurrently(UPLOAD_COUNT, UPLOAD_CONCURRENCY, async (photoIndex) => {
    photoIds[photoIndex] = await uploadUntilAcknowledged(photoIndex);
    if ((photoIndex + 1) % UPLOADS_PER_CONNECTION_DROP === 0) {
      const connectionCount = await faultInjector.dropConnections();
      faultCounts.droppedConnectionCount += connectionCount;
    }
    if ((photoIndex + 1) % UPLOADS_PER_KILL === 0) {
      await faultInjector.killAndRestartServer();
      faultCounts.killCount++;
    }
  });
  return { photoIds, faultCounts };
}
