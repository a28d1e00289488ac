import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';

import type { Backend } from '@/services/backend';
import { createBackendClient } from '@/services/backend/client';
import { type StandInServer, startStandInServer } from '@dev/standInServer/server';
import { createPhotoBytes, SAMPLE_APP_VERSION, SAMPLE_USAGE_EVENT } from '@scripts/server/workload';

import { setUpSharedServer } from './support/fixtures';
import { PHOTO_BYTES } from './support/requests';

const OSLO = { latitudeDeg: 59.913868, longitudeDeg: 10.757933 };
const UPLOAD = { photoUri: 'file:///chart.jpg', chartId: randomUUID(), appVersion: SAMPLE_APP_VERSION };

const fixture = setUpSharedServer();
let standIn: StandInServer;

beforeEach(async () => {
  standIn = await startStandInServer();
});
afterEach(async () => {
  jest.useRealTimers();
  await standIn.close();
});

function createClient(url: string, photoBytes = PHOTO_BYTES): Backend {
  return createBackendClient(url, () => new Blob([photoBytes]));
}

async function callWithFixedResponse<Result>(
  status: number,
  body: string,
  call: (client: Backend) => Promise<Result>,
) {
  const server = createServer((request, response) => {
    request.resume().on('end', () => response.writeHead(status).end(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return call(createClient(`http://127.0.0.1:${port}`)).finally(() => server.close());
}

describe.each([
  {
    serverName: 'server',
    getUrl: () => fixture.url,
    listPhotos: () => fixture.storage.queryRows('TABLE chart_photos'),
    listEvents: () => fixture.storage.queryRows('TABLE usage_events'),
  },
  {
    serverName: 'stand-in',
    getUrl: () => standIn.url,
    listPhotos: async () => standIn.photos,
    listEvents: async () => standIn.usageEvents,
  },
])('the client against the $serverName', ({ getUrl, listPhotos, listEvents }) => {
  it('uploads a photo once, also when it retries', async () => {
    const client = createClient(getUrl());

    const results = [await client.uploadChartPhoto(UPLOAD), await client.uploadChartPhoto(UPLOAD)];

    const photos = await listPhotos();
    expect(photos).toHaveLength(1);
    expect(results).toEqual(Array(2).fill({ status: 'sent', id: photos[0].id }));
  });

  it.each([
    [413, createPhotoBytes(1, 30_000_000)],
    [415, Buffer.from('This is not an image')],
  ])('reports a %d as rejected', async (httpStatus, photoBytes) => {
    const result = await createClient(getUrl(), photoBytes).uploadChartPhoto(UPLOAD);

    expect(result).toEqual({ status: 'rejected', httpStatus });
  });

  it('sends a usage event', async () => {
    await createClient(getUrl()).sendUsageEvent(SAMPLE_USAGE_EVENT);

    expect(await listEvents()).toMatchObject([{ feature: 'sky.open' }]);
  });

  it.each(['', '/'])('looks up a time zone with a base URL that ends in "%s"', async (suffix) => {
    expect(await createClient(getUrl() + suffix).lookUpTimeZone(OSLO)).toBe('Europe/Oslo');
  });
});

describe('uploadChartPhoto', () => {
  it.each([
    [500, { status: 'retryLater' }],
    [403, { status: 'rejected', httpStatus: 403 }],
  ] as const)('maps a %d to %j', async (errorStatus, expectedResult) => {
    standIn.setFaults({ errorStatus });

    expect(await createClient(standIn.url).uploadChartPhoto(UPLOAD)).toEqual(expectedResult);
  });

  it('returns retryLater without a connection', async () => {
    await standIn.close();

    expect(await createClient(standIn.url).uploadChartPhoto(UPLOAD)).toEqual({ status: 'retryLater' });
  });

  it('returns retryLater after the timeout', async () => {
    standIn.setFaults({ delayMs: 60_000 });
    const client = createBackendClient(standIn.url, () => new Blob([PHOTO_BYTES]), 50);

    expect(await client.uploadChartPhoto(UPLOAD)).toEqual({ status: 'retryLater' });
  });

  it.each([200, 201])("returns retryLater for a captive portal's page with status %d", async (status) => {
    const result = await callWithFixedResponse(status, '<html>', (client) => client.uploadChartPhoto(UPLOAD));

    expect(result).toEqual({ status: 'retryLater' });
  });

  it('returns cancelled when the signal is aborted during the request', async () => {
    standIn.setFaults({ delayMs: 60_000 });

    const result = await createClient(standIn.url).uploadChartPhoto(UPLOAD, AbortSignal.timeout(50));

    expect(result).toEqual({ status: 'cancelled' });
  });

  it('sends nothing when the signal is already aborted', async () => {
    const result = await createClient(standIn.url).uploadChartPhoto(UPLOAD, AbortSignal.abort());

    expect(result).toEqual({ status: 'cancelled' });
    expect(standIn.requests).toEqual([]);
  });

  it('returns unreadable when the file part cannot be created', async () => {
    const cause = new Error('File not found');
    const client = createBackendClient(standIn.url, () => Promise.reject(cause));

    expect(await client.uploadChartPhoto(UPLOAD)).toEqual({ status: 'unreadable', cause });
  });
});

describe('sendUsageEvent', () => {
  it('drops a failed event without retrying', async () => {
    standIn.setFaults({ errorStatus: 500 });

    await createClient(standIn.url).sendUsageEvent(SAMPLE_USAGE_EVENT);

    expect(standIn.requests).toEqual(['POST /v1/events']);
  });

  it('does not send an unknown field', async () => {
    const sendRequest = jest.spyOn(axios, 'request');

    await createClient(standIn.url).sendUsageEvent({ ...SAMPLE_USAGE_EVENT, ...OSLO });

    expect(sendRequest).toHaveBeenLastCalledWith(expect.objectContaining({ data: SAMPLE_USAGE_EVENT }));
  });

  it('rejects an invalid event without sending it', async () => {
    const event = { ...SAMPLE_USAGE_EVENT, deviceId: randomUUID() };

    await expect(createClient(standIn.url).sendUsageEvent(event)).rejects.toThrow('deviceId');
    expect(standIn.requests).toEqual([]);
  });
});

describe('lookUpTimeZone', () => {
  it('sends one request with coordinates rounded to 0.01°', async () => {
    await createClient(standIn.url).lookUpTimeZone(OSLO);

    expect(standIn.requests).toEqual(['GET /v1/timezone?lat=59.91&lon=10.76']);
  });

  it.each([403, 500] as const)('returns null for a %d', async (errorStatus) => {
    standIn.setFaults({ errorStatus });

    expect(await createClient(standIn.url).lookUpTimeZone(OSLO)).toBeNull();
  });

  it.each(['<html>', '{}', '{"timeZone":""}', '{"timeZone":"Europe/Atlantis"}'])(
    'returns null for the body %s',
    async (body) => {
      expect(await callWithFixedResponse(200, body, (client) => client.lookUpTimeZone(OSLO))).toBeNull();
    },
  );

  it('returns null at 5 s and not before', async () => {
    standIn.setFaults({ delayMs: 60_000 });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const onResult = jest.fn();

    const lookup = createClient(standIn.url).lookUpTimeZone(OSLO).then(onResult);
    await jest.advanceTimersByTimeAsync(4999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    await lookup;

    expect(onResult).toHaveBeenCalledWith(null);
  });
});
