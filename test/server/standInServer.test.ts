import { type StandInServer, startStandInServer } from '@dev/standInServer/server';
import { spawnScript } from '@scripts/server/serverProcess';

import { PHOTO_BYTES, postJson, postPhoto, sendRequest } from './support/requests';

const LOOKUP_PATH = '/v1/timezone?lat=-33.87&lon=151.21';
const ORIGIN = 'http://localhost:8081';

let standIn: StandInServer;

beforeEach(async () => {
  standIn = await startStandInServer();
});
afterEach(() => standIn.close());

describe('the stand-in server', () => {
  it.each([403, 500])('returns %d until the fault is cleared over HTTP', async (errorStatus) => {
    await postJson(`${standIn.url}/faults`, { errorStatus });
    expect((await sendRequest(standIn.url + LOOKUP_PATH)).status).toBe(errorStatus);

    await postJson(`${standIn.url}/faults`, { errorStatus: null });
    expect((await sendRequest(standIn.url + LOOKUP_PATH)).status).toBe(200);
  });

  it('keeps the fault that a change omits', async () => {
    await postJson(`${standIn.url}/faults`, { errorStatus: 500 });
    await postJson(`${standIn.url}/faults`, { delayMs: 6000 });

    expect((await sendRequest(`${standIn.url}/faults`)).body).toEqual({ errorStatus: 500, delayMs: 6000 });
  });

  it('rejects an unsupported errorStatus', async () => {
    expect((await postJson(`${standIn.url}/faults`, { errorStatus: 418 })).status).toBe(400);
  });

  it('records the bytes of a delayed upload', async () => {
    standIn.setFaults({ delayMs: 20 });

    await postPhoto(standIn.url);

    expect(standIn.photos[0].bytes.equals(PHOTO_BYTES)).toBe(true);
  });

  it.each([
    ['OPTIONS', 204],
    ['POST', 403],
  ])('allows a cross-origin %s while a fault is set', async (method, expectedStatus) => {
    standIn.setFaults({ errorStatus: 403 });

    const { status, headers } = await fetch(`${standIn.url}/v1/events`, {
      method,
      headers: { origin: ORIGIN, 'access-control-request-method': 'POST' },
    });

    expect([status, headers.get('access-control-allow-origin')]).toEqual([expectedStatus, '*']);
  });

  it('starts on loopback from the command line', async () => {
    const serverProcess = spawnScript(['dev/standInServer/main.ts'], { PORT: '0' });
    const [url] = await serverProcess.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);

    const { body } = await sendRequest(url + LOOKUP_PATH).finally(() => serverProcess.killProcess());

    expect(body).toEqual({ timeZone: 'Australia/Sydney' });
  });
});
