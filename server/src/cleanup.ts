import type { FastifyBaseLogger } from 'fastify';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@/core/time/intervals';

import type { Database } from './storage/database';
import { deleteStaleTemporaryFiles } from './storage/photoFiles';
import { deleteExpiredData } from './storage/retention';

/** Cancels future runs and resolves when the current run has finished. */
type StopSchedule = () => Promise<unknown>;

/** Runs `task`, which must not reject, now and every `intervalMs`. Runs never overlap. */
function scheduleTask(intervalMs: number, task: () => Promise<unknown>): StopSchedule {
  let lastRun = task();
  const timer = setInterval(() => {
    lastRun = lastRun.then(task);
  }, intervalMs);

  return () => {
    clearInterval(timer);
    return lastRun;
  };
}

/** Enforces the retention period and removes stale temporary files, without an external scheduler. */
export function scheduleCleanup(
  database: Database,
  photoDirectory: string,
  log: FastifyBaseLogger,
): StopSchedule {
  const logError = (error: unknown) => log.error({ err: error }, 'Cleanup failed');
  const stopFileCleanup = scheduleTask(MS_PER_MINUTE, () =>
    deleteStaleTemporaryFiles(photoDirectory).catch(logError),
  );
  const stopRetention = scheduleTask(MS_PER_HOUR, () =>
    deleteExpiredData(database, photoDirectory)
      .then((counts) => log.info(counts, 'Deleted expired data'))
      .catch(logError),
  );
  return () => Promise.all([stopFileCleanup(), stopRetention()]);
}
