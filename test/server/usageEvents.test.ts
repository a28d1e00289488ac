import { SAMPLE_USAGE_EVENT } from '@scripts/server/workload';

import { setUpSharedServer } from './support/fixtures';
import { postBody, postJson } from './support/requests';

const fixture = setUpSharedServer();
const { device } = SAMPLE_USAGE_EVENT;

const SAMPLE_ROW = {
  id: expect.any(String),
  feature: 'sky.open',
  device_id: SAMPLE_USAGE_EVENT.deviceId,
  platform: 'ios',
  os_major_version: 26,
  form_factor: 'phone',
  app_version: '2.0.0',
  received_at: expect.anything(),
};

describe('POST /v1/events', () => {
  it.each([
    ['the event and its time, and nothing else', {}, {}],
    ['an unknown feature as other', { feature: 'search.moab' }, { feature: 'other' }],
    [
      'an unknown form factor as other',
      { device: { ...device, formFactor: 'watch' } },
      { form_factor: 'other' },
    ],
    ['no unknown field', { latitude: 52.52 }, {}],
    ['no unknown device field', { device: { ...device, deviceName: "Ada's iPhone" } }, {}],
    ['no version suffix', { device: { ...device, appVersion: '2.0.0-beta.52.52' } }, {}],
  ])('stores %s', async (_description, overrides, expectedColumns) => {
    const { status } = await postJson(`${fixture.url}/v1/events`, { ...SAMPLE_USAGE_EVENT, ...overrides });

    expect(status).toBe(204);
    expect(await fixture.storage.queryRows('TABLE usage_events')).toEqual([
      { ...SAMPLE_ROW, ...expectedColumns },
    ]);
  });

  it.each([
    ['feature', { feature: 'searched for Moab' }],
    ['feature', { feature: '52.52' }],
    ['deviceId', { deviceId: 'a3bb189e-8bf9-3888-9912-ace4e6543002' }],
    ['device', { device: undefined }],
    ['device.osMajorVersion', { device: { ...device, osMajorVersion: 52.52 } }],
    ['device.appVersion', { device: { ...device, appVersion: '52.52,13.40' } }],
  ])('returns 400 and names an invalid %s', async (fieldName, overrides) => {
    const response = await postJson(`${fixture.url}/v1/events`, { ...SAMPLE_USAGE_EVENT, ...overrides });

    expect(response).toEqual({ status: 400, body: { message: expect.stringContaining(fieldName) } });
    expect(await fixture.storage.queryRows('TABLE usage_events')).toEqual([]);
  });

  it.each([
    [400, 'malformed JSON', 'application/json', '{"feature":'],
    [400, 'an empty body', 'application/json', ''],
    [400, 'null', 'application/json; charset=utf-8', 'null'],
    [413, 'a body above 4 KB', 'application/json', JSON.stringify('x'.repeat(5000))],
    [415, 'plain text', 'text/plain', JSON.stringify(SAMPLE_USAGE_EVENT)],
  ])('returns %d for %s', async (status, _description, contentType, body) => {
    expect(await postBody(`${fixture.url}/v1/events`, contentType, body)).toMatchObject({ status });
  });
});
