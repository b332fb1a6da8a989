import { ApiError } from '@visa-timeline/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createDatabaseUnavailableError, isDatabaseUnavailable } from '../db/database-errors';
import { RateLimitError } from './rate-limiter';

export function createNotFoundError(): ApiError {
  return new ApiError(404, {
    code: 'not_found',
    message: 'No route has this method and path. GET /v1/openapi.json lists the routes.',
  });
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, { code: 'invalid_request', message: error.message });
  }
  if (isDatabaseUnavailable(error)) return createDatabaseUnavailableError(error);
  if (error.code === 'FST_ERR_HANDLER_TIMEOUT') {
    return new ApiError(503, { code: 'timeout', message: 'That took too long. Try again.' });
  }
  return new ApiError(500, {
    code: 'internal',
    message: 'Something went wrong on our side. Try again.',
  });
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, detail } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(status).send({ error: detail });
}
