import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import { serializeError } from '../system/serialize-error';

/** Replaces the one message of Fastify's that would quote a request's URL. */
export class PrivateLogController extends LogController {
  override headersAlreadySent(err: Error, _request: FastifyRequest, reply: FastifyReply): void {
    reply.log.warn({ err }, 'headers already sent');
  }
}

/** Logs a request's route pattern, never its URL, headers or IP address. */
export function createLoggerOptions(stream: NodeJS.WritableStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
    hooks: {
      logMethod(args, writeLog) {
        // Given an error and no message, pino would log the error's own message.
        if (args.length === 1 && typeof args[0] === 'object') args.push('unexpected error');
        writeLog.apply(this, args);
      },
    },
  };
}
