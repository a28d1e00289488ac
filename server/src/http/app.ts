import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/core/time/intervals';
import { HttpError, rethrowWithContext } from '@server/errors';
import type { HttpSettings } from '@server/settings';
import type { Storage } from '@server/storage/storage';

import { createLogOptions } from './logging';
import { registerRoutes } from './routes';

const MAX_JSON_BODY_BYTES = 4096;
const SOCKET_IDLE_TIMEOUT_MS = MS_PER_MINUTE;

/** Longer than the app's upload timeout, so that a slow upload is queued by the app and never gets a 408. */
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/** Shorter than the 30 s after which process supervisors commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20 * MS_PER_SECOND;
const SHUTDOWN_POLL_INTERVAL_MS = 100;

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');

  const isMessagePublic = statusCode < 500 || error instanceof HttpError;
  return reply.code(statusCode).send({ message: isMessagePublic ? error.message : 'Internal server error' });
}

export function createApp(settings: HttpSettings, storage: Storage): FastifyInstance {
  const app = fastify({
    ...createLogOptions(settings.LOG_LEVEL),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ message: 'Route not found' }));

  if (settings.CORS_ORIGIN) app.register(cors, { origin: settings.CORS_ORIGIN });
  app.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: MS_PER_MINUTE });
  app.register(registerRoutes, { storage, uploadRateLimitPerMinute: settings.UPLOAD_RATE_LIMIT_PER_MINUTE });
  return app;
}

/** Returns the server's URL. A `port` of 0 selects a free port. */
export function startListening(app: FastifyInstance, port: number, host: string): Promise<string> {
  return app
    .listen({ host, port, listenTextResolver: (url) => `Listening on port ${url.split(':').at(-1)}` })
    .catch(rethrowWithContext('Cannot listen on HOST and PORT'));
}

/** Stops accepting connections, and destroys those that still have a request in progress after `timeoutMs`. */
export async function closeApp(app: FastifyInstance, timeoutMs = SHUTDOWN_TIMEOUT_MS): Promise<void> {
  // Node closes only the connections that are idle now; the others would stay open for the keep-alive timeout.
  const pollTimer = setInterval(() => app.server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => app.server.closeAllConnections(), timeoutMs);
  try {
    await app.close();
  } finally {
    clearInterval(pollTimer);
    clearTimeout(deadlineTimer);
  }
}
