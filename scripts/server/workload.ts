import { createHash } from 'node:crypto';

import type { Observer } from '@/core/astronomy/coordinates';
import type { UsageEvent } from '@/core/backend/usageEvents';
import { createSeededRandom } from '@scripts/support/seededRandom';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

export const SAMPLE_APP_VERSION = '2.0.0';

export const SAMPLE_USAGE_EVENT: UsageEvent = {
  feature: 'sky.open',
  deviceId: 'ab'.repeat(32),
  device: { platform: 'ios', osMajorVersion: 26, formFactor: 'phone', appVersion: SAMPLE_APP_VERSION },
};

/** Returns a JPEG signature followed by bytes that depend only on `seed`. The server never decodes a photo. */
export function createPhotoBytes(seed: number, sizeBytes: number): Buffer<ArrayBuffer> {
  const bytes = Buffer.alloc(sizeBytes, createHash('sha384').update(String(seed)).digest());
  bytes.set(JPEG_SIGNATURE);
  return bytes;
}

/** Returns a position anywhere on the globe that depends only on `seed`. */
export function sampleObserver(seed: number): Observer {
  const random = createSeededRandom(seed);
  return { latitudeDeg: random.sampleUniform(-90, 90), longitudeDeg: random.sampleUniform(-180, 180) };
}

/** Returns a position in central Europe, where the time-zone boundaries have the most vertices. */
export function sampleBorderObserver(seed: number): Observer {
  const random = createSeededRandom(seed);
  return { latitudeDeg: random.sampleUniform(45, 51), longitudeDeg: random.sampleUniform(5, 23) };
}

/** Calls `task` with each index in [0, `taskCount`), `concurrency` calls at a time. */
export async function runConcurrently(
  taskCount: number,
  concurrency: number,
  task: (taskIndex: number) => Promise<unknown>,
): Promise<void> {
  let nextIndex = 0;
  async function runWorker(): Promise<void> {
    while (nextIndex < taskCount) await task(nextIndex++);
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
