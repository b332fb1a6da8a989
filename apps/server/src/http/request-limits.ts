import { createInvalidInputError } from '@visa-timeline/core/api/errors';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { getNetworkAddress } from '../auth/network-address';
import { RateLimitError } from './rate-limiter';

const MAX_BODY_DEPTH = 10;

export const REQUEST_LIMITS = {
  bodyLimit: 256 * 1024,
  requestTimeout: 60_000,
  // The app stops waiting after 30 seconds, so the 503 must come before that.
  handlerTimeout: 25_000,
} satisfies FastifyServerOptions;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

export function limitBodyDepth(server: FastifyInstance): void {
  server.addHook('preValidation', ({ body }, _reply, done) => {
    if (!exceedsDepth(body, MAX_BODY_DEPTH)) return done();
    done(createInvalidInputError(`The body must be nested at most ${MAX_BODY_DEPTH} levels deep`));
  });
}

/** Counts in this process's memory, so that a flood of requests never reaches the database. */
export function limitRequestRate(server: FastifyInstance, requestsPerMinute: number): void {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  server.addHook('onRequest', async ({ ip }) => {
    await limiter.consume(getNetworkAddress(ip)).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new RateLimitError(msBeforeNext);
    });
  });
}
