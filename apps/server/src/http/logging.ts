import type { FastifyRequest, FastifyServerOptions } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; cause?: SerializedError };

/** Omits the message: those of PostgreSQL and SMTP errors can quote addresses and users' text. */
function serializeError(error: Error & { code?: string }): SerializedError {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    message: error.code ?? '',
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs a request's route pattern, never its URL, headers or IP address. */
export function createLoggerOptions(stream: NodeJS.WritableStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
