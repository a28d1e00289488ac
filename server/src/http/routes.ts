import multipart from '@fastify/multipart';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';

import { CHART_PHOTOS_PATH, TIME_ZONE_PATH, USAGE_EVENTS_PATH } from '@/core/backend/routes';
import { timeZoneQuerySchema } from '@/core/backend/timeZoneLookup';
import { usageEventSchema } from '@/core/backend/usageEvents';
import { HttpError } from '@server/errors';
import type { Storage } from '@server/storage/storage';
import { findTimeZone } from '@server/timeZones';
import { parseRequestInput } from '@server/validation';

import { receiveUpload } from './receiveUpload';

interface RouteOptions {
  readonly storage: Storage;
  readonly uploadRateLimitPerMinute: number;
}

function requireMediaType(mediaType: string): onRequestAsyncHookHandler {
  return async (request) => {
    if (request.mediaType !== mediaType) throw new HttpError(415, `Content-Type must be ${mediaType}`);
  };
}

export async function registerRoutes(
  app: FastifyInstance,
  { storage, uploadRateLimitPerMinute }: RouteOptions,
): Promise<void> {
  await app.register(multipart);

  app.post(CHART_PHOTOS_PATH, {
    config: { rateLimit: { max: uploadRateLimitPerMinute } },
    preParsing: requireMediaType('multipart/form-data'),
    handler: async (request, reply) => {
      const id = await storage.storePhoto((writePhoto) => receiveUpload(request, writePhoto));
      return reply.code(201).send({ id });
    },
  });

  app.post(USAGE_EVENTS_PATH, {
    preParsing: requireMediaType('application/json'),
    handler: async (request, reply) => {
      await storage.storeUsageEvent(parseRequestInput(usageEventSchema, request.body));
      return reply.code(204).send();
    },
  });

  app.get(TIME_ZONE_PATH, async (request, reply) => {
    const { lat, lon } = parseRequestInput(timeZoneQuerySchema, request.query);
    // A cache would store the URL, and with it the coordinates.
    return reply.header('cache-control', 'no-store').send({ timeZone: findTimeZone(lat, lon) });
  });

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await storage.checkHealth();
    return { status: 'ok' };
  });
}
