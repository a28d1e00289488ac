import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { MS_PER_MINUTE } from '@/core/time/intervals';

import { HttpError, reportFatalError, rethrowWithContext } from './errors';
import { parseSettings, storageSettingsSchema } from './settings';
import { createDatabase, type Database } from './storage/database';
import { checkPhotoDirectory } from './storage/photoFiles';
import { countUsageByFeature, listStoredPhotos } from './storage/reports';
import { deleteExpiredData } from './storage/retention';

const USAGE = 'Usage: npm run -s server:admin -- export-photos DIRECTORY | count-usage | delete-expired';
const QUERY_TIMEOUT_MS = 10 * MS_PER_MINUTE;

type Command = (database: Database, photoDirectory: string) => Promise<void>;

/** A photo that cannot be copied is reported and sets the exit code, and the others are still exported. */
async function exportPhotos(
  database: Database,
  photoDirectory: string,
  outputDirectory: string,
): Promise<void> {
  const photos = await listStoredPhotos(database);
  await mkdir(outputDirectory, { recursive: true });
  for (const { fileName, ...photo } of photos) {
    const filePath = path.join(outputDirectory, photo.id + path.extname(fileName));
    try {
      await copyFile(path.join(photoDirectory, fileName), filePath);
      console.log(JSON.stringify({ filePath, ...photo }));
    } catch (error) {
      console.error(`Cannot copy photo ${photo.id} from PHOTO_DIRECTORY: ${error}`);
      process.exitCode = 1;
    }
  }
}

async function printUsageCounts(database: Database): Promise<void> {
  for (const usageCount of await countUsageByFeature(database)) console.log(JSON.stringify(usageCount));
}

async function enforceRetention(database: Database, photoDirectory: string): Promise<void> {
  // With the wrong directory, the rows would be deleted and their files kept.
  await checkPhotoDirectory(photoDirectory).catch(rethrowWithContext('Cannot use PHOTO_DIRECTORY'));
  console.log(JSON.stringify(await deleteExpiredData(database, photoDirectory)));
}

function parseCommand([name, ...operands]: string[]): Command {
  if (name === 'export-photos' && operands.length === 1) {
    return (database, photoDirectory) => exportPhotos(database, photoDirectory, path.resolve(operands[0]));
  }
  if (name === 'count-usage' && operands.length === 0) return printUsageCounts;
  if (name === 'delete-expired' && operands.length === 0) return enforceRetention;
  throw new Error(USAGE);
}

async function runAdminCommand(commandArguments: string[]): Promise<void> {
  const executeCommand = parseCommand(commandArguments);
  const settings = parseSettings(storageSettingsSchema, process.env);
  const database = createDatabase(settings.DATABASE_URL, {
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: (error) => console.error(`Database connection dropped: ${error.message}`),
  });
  try {
    await executeCommand(database, settings.PHOTO_DIRECTORY);
  } catch (error) {
    if (error instanceof HttpError && error.cause instanceof Error) {
      rethrowWithContext('Cannot query the database at DATABASE_URL')(error.cause);
    }
    throw error;
  } finally {
    await database.close();
  }
}

runAdminCommand(process.argv.slice(2)).catch(reportFatalError);
