import { utimes } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import type { TemporaryStorage } from '@scripts/server/temporaryStorage';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 20;

/** Returns the file paths of `storage` once there are `expectedCount` of them. */
export async function waitForFileCount(storage: TemporaryStorage, expectedCount: number): Promise<string[]> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const filePaths = await storage.listFilePaths();
    if (filePaths.length === expectedCount) return filePaths;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The file count did not reach ${expectedCount} within ${WAIT_TIMEOUT_MS} ms`);
}

export function setFileAge(filePath: string, ageMs: number): Promise<void> {
  const modifiedAt = new Date(Date.now() - ageMs);
  return utimes(filePath, modifiedAt, modifiedAt);
}
