import { setTimeout as sleep } from 'node:timers/promises';

import type { UsageEvent } from '@/core/backend/usageEvents';
import { HttpError } from '@server/errors';
import { closeApp, createApp, startListening } from '@server/http/app';
import { httpSettingsSchema } from '@server/settings';
import { parseRequestInput } from '@server/validation';

import { type Faults, FAULTS_PATH, faultsSchema, NO_FAULTS } from './faults';
import { createMemoryStorage, type ReceivedPhoto } from './memoryStorage';

const API_PATH_PREFIX = '/v1/';

export interface StandInServer {
  readonly url: string;
  /** Every API request so far, valid or not, such as "GET /v1/timezone?lat=1.00&lon=2.00". */
  readonly requests: readonly string[];
  readonly photos: readonly ReceivedPhoto[];
  readonly usageEvents: readonly UsageEvent[];
  /** Applies `changes` and returns the resulting faults. */
  setFaults(changes: Partial<Faults>): Faults;
  close(): Promise<void>;
}

/** Serves the real routes from memory, to any origin, with injectable faults. A `port` of 0 selects a free port. */
export async function startStandInServer(port = 0, host = '127.0.0.1'): Promise<StandInServer> {
  const requests: string[] = [];
  const photos: ReceivedPhoto[] = [];
  const usageEvents: UsageEvent[] = [];
  let faults = NO_FAULTS;

  function setFaults(changes: Partial<Faults>): Faults {
    faults = { ...faults, ...changes };
    return faults;
  }

  const app = createApp(
    { ...httpSettingsSchema.parse({}), CORS_ORIGIN: ['*'], LOG_LEVEL: 'silent' },
    createMemoryStorage(photos, usageEvents),
  );
  app.get(FAULTS_PATH, async () => faults);
  app.post(FAULTS_PATH, async ({ body }) => setFaults(parseRequestInput(faultsSchema.partial(), body)));
  app.addHook('onRequest', async ({ method, url }) => {
    if (!url.startsWith(API_PATH_PREFIX)) return;

    requests.push(`${method} ${url}`);
    const { delayMs, errorStatus } = faults;
    if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });
    if (errorStatus !== null) throw new HttpError(errorStatus, `Injected ${errorStatus} response`);
  });

  const url = await startListening(app, port, host);
  return { url, requests, photos, usageEvents, setFaults, close: () => closeApp(app, 0) };
}
