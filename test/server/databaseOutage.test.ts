import { SAMPLE_USAGE_EVENT } from '@scripts/server/workload';

import { type DatabaseProxy, startDatabaseProxy } from './support/databaseProxy';
import { setUpStorage } from './support/fixtures';
import { createUploadParts, postJson, postPhoto, sendRequest } from './support/requests';

const fixture = setUpStorage(afterAll);
let proxy: DatabaseProxy;
let url: string;

beforeAll(async () => {
  proxy = await startDatabaseProxy(fixture.storage.environment.DATABASE_URL);
  ({ url } = await fixture.startServer({ DATABASE_URL: proxy.databaseUrl }));
});
afterEach(() => proxy.setMode('forward'));
afterAll(() => proxy.close());

async function requestAllRoutes() {
  const [upload, event, health, timeZone] = await Promise.all([
    postPhoto(url),
    postJson(`${url}/v1/events`, SAMPLE_USAGE_EVENT),
    sendRequest(`${url}/health`),
    sendRequest(`${url}/v1/timezone?lat=1&lon=2`),
  ]);
  return { upload: upload.status, event: event.status, health: health.status, timeZone: timeZone.status };
}

describe('a database outage', () => {
  it.each(['refuse', 'discard'] as const)(
    'of kind %s gives 503, leaves no file and needs no restart',
    async (mode) => {
      proxy.setMode(mode);

      expect(await requestAllRoutes()).toEqual({ upload: 503, event: 503, health: 503, timeZone: 200 });
      expect(await fixture.storage.listFilePaths()).toEqual([]);

      proxy.setMode('forward');

      expect(await requestAllRoutes()).toEqual({ upload: 201, event: 204, health: 200, timeZone: 200 });
    },
  );

  it.each(['closeBeforeCommit', 'closeAfterCommit'] as const)(
    'of kind %s leaves one file and one row after a retry',
    async (mode) => {
      const parts = createUploadParts();
      proxy.setMode(mode);
      expect((await postPhoto(url, parts)).status).toBe(503);
      proxy.setMode('forward');

      const { body } = await postPhoto(url, parts);

      expect(await fixture.storage.queryRows('SELECT id FROM chart_photos')).toEqual([{ id: body.id }]);
      expect(await fixture.storage.listFilePaths()).toHaveLength(1);
    },
  );
});
