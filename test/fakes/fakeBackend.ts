import type { Backend } from '@/services/backend';

/** Returns a backend whose requests succeed, except that it knows no time zone. */
export function createFakeBackend(): jest.Mocked<Backend> {
  return {
    uploadChartPhoto: jest.fn().mockResolvedValue({ status: 'sent', id: 'photo-1' }),
    sendUsageEvent: jest.fn().mockResolvedValue(undefined),
    lookUpTimeZone: jest.fn().mockResolvedValue(null),
  };
}
