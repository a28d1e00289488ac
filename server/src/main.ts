import { MS_PER_SECOND } from '@/core/time/intervals';

import { scheduleCleanup } from './cleanup';
import { reportFatalError, rethrowWithContext } from './errors';
import { closeApp, createApp, startListening } from './http/app';
import { parseSettings, serverSettingsSchema } from './settings';
import { createDatabase } from './storage/database';
import { createDurableStorage } from './storage/durableStorage';
import { applyMigrations } from './storage/migrations';
import { createPhotoDirectory } from './storage/photoFiles';

const QUERY_TIMEOUT_MS = 5 * MS_PER_SECOND;

/** The listeners stay registered, because a process group and its parent may each deliver the signal. */
function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const photoDirectory = settings.PHOTO_DIRECTORY;
  const migrationNames = await applyMigrations(settings.DATABASE_URL);
  await createPhotoDirectory(photoDirectory).catch(rethrowWithContext('Cannot write to PHOTO_DIRECTORY'));

  const database = createDatabase(settings.DATABASE_URL, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: (error) => app.log.warn({ err: error }, 'Database connection dropped'),
  });
  const app = createApp(settings, createDurableStorage(database, photoDirectory));
  if (migrationNames.length > 0) app.log.info({ migrationNames }, 'Applied migrations');

  const shutdownSignal = waitForShutdownSignal();
  await startListening(app, settings.PORT, settings.HOST);
  const stopCleanup = scheduleCleanup(database, photoDirectory, app.log);

  app.log.info({ signal: await shutdownSignal }, 'Shutting down');
  await Promise.all([closeApp(app), stopCleanup()]);
  await database.close();
}

runServer().catch(reportFatalError);
