import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Backend } from '@/services/backend';
import { createBackendClient } from '@/services/backend/client';
import { createSeededRandom } from '@scripts/support/seededRandom';
import { listPhotoFileNames } from '@server/storage/photoFiles';

import { type ServerProcess, startServerProcess } from './serverProcess';
import { createTemporaryStorage, type TemporaryStorage } from './temporaryStorage';
import { uploadWithFaults } from './uploadWithFaults';
import { createPhotoBytes, runConcurrently, sampleBorderObserver, sampleObserver } from './workload';

const MIN_PHOTO_SIZE_BYTES = 1000;
const LOOKUP_CONCURRENCY = 50;

interface EnduranceOptions {
  readonly maxPhotoSizeBytes: number;
  /** The run makes this many lookups over the globe, and as many again near detailed borders. */
  readonly lookupCount: number;
  /** Called with each server process before that process ends. */
  readonly inspectServer?: (server: ServerProcess) => Promise<void>;
}

async function countFailedLookups(backend: Backend, lookupCount: number): Promise<number> {
  let failedLookupCount = 0;
  await runConcurrently(lookupCount, LOOKUP_CONCURRENCY, async (lookupIndex) => {
    for (const observer of [sampleObserver(lookupIndex), sampleBorderObserver(lookupIndex)]) {
      if ((await backend.lookUpTimeZone(observer)) === null) failedLookupCount++;
    }
  });
  return failedLookupCount;
}

/** A photo is damaged if its row or file is missing or its bytes differ. Any other row or file is a duplicate. */
async function auditPhotos(
  storage: TemporaryStorage,
  photoIds: string[],
  createPhoto: (index: number) => Buffer,
) {
  const photoDirectory = storage.environment.PHOTO_DIRECTORY;
  const rows = await storage.queryRows<{ id: string; file_name: string }>('TABLE chart_photos');
  const fileNames = new Set(await listPhotoFileNames(photoDirectory));

  let intactPhotoCount = 0;
  for (const row of rows.filter(({ id, file_name }) => photoIds.includes(id) && fileNames.has(file_name))) {
    const storedBytes = await readFile(path.join(photoDirectory, row.file_name));
    if (storedBytes.equals(createPhoto(photoIds.indexOf(row.id)))) intactPhotoCount++;
  }
  return {
    intactPhotoCount,
    damagedPhotoCount: photoIds.length - intactPhotoCount,
    duplicatePhotoCount: Math.max(rows.length, fileNames.size, photoIds.length) - photoIds.length,
  };
}

async function runOnStorage(storage: TemporaryStorage, options: EnduranceOptions) {
  function createPhoto(photoIndex: number) {
    const sizeBytes = createSeededRandom(photoIndex).sampleUniform(
      MIN_PHOTO_SIZE_BYTES,
      options.maxPhotoSizeBytes,
    );
    return createPhotoBytes(photoIndex, Math.round(sizeBytes));
  }

  let server = await startServerProcess(storage.environment);
  const backend = createBackendClient(server.url, (photoUri) => new Blob([createPhoto(Number(photoUri))]));
  try {
    const { photoIds, faultCounts } = await uploadWithFaults(backend, {
      dropConnections: storage.dropConnections,
      async killAndRestartServer() {
        await options.inspectServer?.(server);
        await server.killProcess('SIGKILL');
        server = await startServerProcess({ ...storage.environment, PORT: new URL(server.url).port });
      },
    });
    const failedLookupCount = await countFailedLookups(backend, options.lookupCount);
    await options.inspectServer?.(server);
    return { ...faultCounts, ...(await auditPhotos(storage, photoIds, createPhoto)), failedLookupCount };
  } finally {
    await server.killProcess();
  }
}

/**
 * Drives a server on loopback with the app's client, through aborted requests, SIGKILL and dropped database
 * connections, then through time-zone lookups. Returns the counts of faults and of their consequences.
 */
export async function runEndurance(options: EnduranceOptions) {
  const storage = await createTemporaryStorage();
  try {
    return await runOnStorage(storage, options);
  } finally {
    await storage.dispose();
  }
}
