import type { Backend } from '@/services/backend';

/** Returns a backend whose requests succeed, except that it knows no time zone. */
export function createFakeBackend(): jest.Mocked<Backend> {
  return {
    uploadChartPhoto: jest.fn(async ({ chartId }) => ({ status: 'sent', id: chartId })),
    sendUsageEvent: jest.fn(async (event) => {}),
    lookUpTimeZone: jest.fn(async (observer) => null),
  };
}
