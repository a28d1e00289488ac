import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** Omits the message, which can quote a URL, a request value or a socket address. */
function serializeError(error: NodeJS.ErrnoException): { type: string; message: string; stack: string } {
  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    message: [error.syscall, error.code].filter(Boolean).join(' '),
    stack: stackFrames.join('\n'),
    ...(error.cause instanceof Error && { cause: serializeError(error.cause) }),
  };
}

/** Replaces each of Fastify's log lines that would hold a request's URL or address. */
class RedactingLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions, log } = request;
    const durationMs = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs }, 'Request completed');
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error }, 'Reply was already sent');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ err: error }, 'Headers were already sent');
  }
}

/** Returns the Fastify options for a log that holds no URL, request value or IP address. */
export function createLogOptions(level: string) {
  return {
    // The default base fields include the host name, which some clouds derive from the IP address.
    logger: { level, base: null, serializers: { err: serializeError } },
    logController: new RedactingLogController({ disableRequestLogging: true }),
  };
}
