import type { FastifyInstance } from 'fastify';

import { createMemoryStorage, type ReceivedPhoto } from '@dev/standInServer/memoryStorage';
import { SAMPLE_USAGE_EVENT } from '@scripts/server/workload';
import { closeApp, createApp, startListening } from '@server/http/app';
import { httpSettingsSchema, parseSettings } from '@server/settings';

import { startDatabaseProxy } from './support/databaseProxy';
import { setUpStorage } from './support/fixtures';
import { createUploadParts, postBody, postJson, postPhoto, sendRequest } from './support/requests';

const LOOKUP_PATH = '/v1/timezone?lat=47.1234&lon=11.5678';
const PREVIEW_ORIGIN = 'http://localhost:8081';

const runningApps: FastifyInstance[] = [];

afterEach(() => Promise.all(runningApps.splice(0).map((app) => closeApp(app, 0))));

/** Serves the routes from memory in this process, and returns their URL. */
function startApp(environment: Record<string, string>, photos: ReceivedPhoto[] = []): Promise<string> {
  const settings = parseSettings(httpSettingsSchema, { LOG_LEVEL: 'silent', ...environment });
  const app = createApp(settings, createMemoryStorage(photos, []));
  runningApps.push(app);
  return startListening(app, 0, '127.0.0.1');
}

async function requestStatuses(serverUrl: string, forwardedForValues: string[]) {
  const statuses = [];
  for (const forwardedFor of forwardedForValues) {
    const { status } = await sendRequest(serverUrl + LOOKUP_PATH, {
      headers: { 'x-forwarded-for': forwardedFor },
    });
    statuses.push(status);
  }
  return statuses;
}

async function requestAllowedOrigin(serverUrl: string, origin: string): Promise<string | null> {
  const response = await fetch(serverUrl + LOOKUP_PATH, { headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

describe('the rate limit', () => {
  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const url = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });

    expect(await requestStatuses(url, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  it('counts by the address that a trusted proxy appended', async () => {
    const url = await startApp({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '127.0.0.1' });

    expect(await requestStatuses(url, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  it('counts uploads separately and stores no refused photo', async () => {
    const photos: ReceivedPhoto[] = [];
    const url = await startApp({ RATE_LIMIT_PER_MINUTE: '1', UPLOAD_RATE_LIMIT_PER_MINUTE: '2' }, photos);
    await sendRequest(url + LOOKUP_PATH);

    const responses = [await postPhoto(url), await postPhoto(url), await postPhoto(url)];

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 429]);
    expect(photos).toHaveLength(2);
  });

  it('does not apply to the health route', async () => {
    const url = await startApp({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendRequest(`${url}/health`);

    expect(await sendRequest(`${url}/health`)).toEqual({ status: 200, body: { status: 'ok' } });
  });
});

describe('CORS', () => {
  it('is off by default', async () => {
    const url = await startApp({});

    expect(await requestAllowedOrigin(url, PREVIEW_ORIGIN)).toBeNull();
  });

  it('allows only CORS_ORIGIN', async () => {
    const url = await startApp({ CORS_ORIGIN: PREVIEW_ORIGIN });

    expect(await requestAllowedOrigin(url, PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
    expect(await requestAllowedOrigin(url, 'http://localhost:9999')).toBeNull();
  });
});

describe('the log', () => {
  const fixture = setUpStorage();

  it('holds no coordinate or IP address after successful and failed requests', async () => {
    const proxy = await startDatabaseProxy(fixture.storage.environment.DATABASE_URL);
    const server = await fixture
      .startServer({ DATABASE_URL: proxy.databaseUrl, TRUST_PROXY: '127.0.0.1', RATE_LIMIT_PER_MINUTE: '5' })
      .finally(proxy.close);

    await requestStatuses(server.url, Array(6).fill('192.0.2.1'));
    await sendRequest(`${server.url}/v1/timezone?lat=47.1234&lon=911.5678`);
    await sendRequest(`${server.url}/v1/timezone/47.1234?lon=11.5678`);
    await sendRequest(`${server.url}/v1/%E0%A4?lat=47.1234`);
    await sendRequest(server.url + LOOKUP_PATH, { method: 'DELETE' });
    await sendRequest(server.url + LOOKUP_PATH, { method: 'PURGE' });
    await sendRequest(server.url + LOOKUP_PATH, { headers: { cookie: 'x'.repeat(20_000) } });
    await postBody(`${server.url}/v1/events`, 'application/json', '{"lat": 47.1234,}');
    await postJson(`${server.url}/v1/events?lat=47.1234`, SAMPLE_USAGE_EVENT);
    await postPhoto(server.url, createUploadParts({ '47.1234': '11.5678' }));
    await server.killProcess();

    const log = server.output.stdout + server.output.stderr;
    expect(new Set(log.match(/(?<="status":)\d+/g))).toEqual(new Set(['200', '400', '404', '429', '503']));
    expect(log).toContain('ECONNREFUSED');
    expect(log).not.toMatch(/47\.1234|11\.5678|\d+\.\d+\.\d+\.\d+/);
  });
});
