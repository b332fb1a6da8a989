import type { Viewer } from '@visa-timeline/core/access/case-access';
import { createForbiddenError, createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import type { FastifyReply } from 'fastify';
import { authenticateRequest } from '../auth/request-session';
import type { ServerContext } from '../context';
import type { RateLimit } from './rate-limiter';

/** `public` does not read the session. `optional-user` reads it and also admits visitors. */
export type AccessLevel = 'public' | 'optional-user' | 'user' | 'moderator';

const WRITES_PER_USER: RateLimit = { name: 'write', maxCount: 120, windowSeconds: 60 };

export async function authorizeRequest(
  access: AccessLevel,
  reply: FastifyReply,
  context: ServerContext,
): Promise<Viewer | null> {
  if (access === 'public') return null;
  const viewer = await authenticateRequest(reply, context);
  if (access === 'optional-user') return viewer;
  if (!viewer) throw createUnauthenticatedError();
  if (access === 'moderator' && !viewer.isModerator) throw createForbiddenError();
  if (!['GET', 'HEAD'].includes(reply.request.method)) {
    await context.rateLimiter.consume(WRITES_PER_USER, viewer.id);
  }
  return viewer;
}
