import type { Viewer } from '@visa-timeline/core/access/case-access';
import type { SessionOptions, SignInResponse } from '@visa-timeline/core/api/auth';
import { createForbiddenError } from '@visa-timeline/core/api/errors';
import type { User } from '@visa-timeline/core/api/users';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import {
  createSession,
  deleteSession,
  deleteUserSessions,
  resumeSession,
  SESSION_LIFETIME_MS,
} from './session-store';

const COOKIE_NAME = 'session';

function readToken({
  headers,
  cookies,
}: FastifyRequest): { token: string; isCookie: boolean } | null {
  const bearerToken = headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const token = bearerToken ?? cookies[COOKIE_NAME];
  return token ? { token, isCookie: bearerToken === undefined } : null;
}

/** Prevents cross-site request forgery: browsers attach cookies to requests from any page. */
function assertSameOrigin(request: FastifyRequest, { settings }: ServerContext): void {
  const { origin } = request.headers;
  if (origin !== settings.PUBLIC_URL && origin !== `${request.protocol}://${request.host}`) {
    throw createForbiddenError('This request came from another site.');
  }
}

function setSessionCookie(reply: FastifyReply, { settings }: ServerContext, token: string): void {
  reply.setCookie(COOKIE_NAME, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / 1000,
  });
}

export async function authenticateRequest(
  reply: FastifyReply,
  context: ServerContext,
): Promise<Viewer | null> {
  const credential = readToken(reply.request);
  if (!credential) return null;
  const isRead = ['GET', 'HEAD'].includes(reply.request.method);
  if (credential.isCookie && !isRead) assertSameOrigin(reply.request, context);

  const session = await resumeSession(context, credential.token, context.getNow());
  if (credential.isCookie && session?.isExtended)
    setSessionCookie(reply, context, credential.token);
  return session?.viewer ?? null;
}

/** `resolveUser` locks the user's row, so a concurrent change of address also ends this session. */
export async function startSession(
  reply: FastifyReply,
  context: ServerContext,
  { useCookie }: SessionOptions,
  resolveUser: (transaction: Database) => Promise<User>,
): Promise<SignInResponse> {
  if (useCookie) assertSameOrigin(reply.request, context);
  const session = await context.db.transaction().execute(async (transaction) => {
    const user = await resolveUser(transaction);
    return { token: await createSession(transaction, user.id, context.getNow()), user };
  });
  if (!useCookie) return session;
  setSessionCookie(reply, context, session.token);
  return { ...session, token: null };
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, { path: '/' });
}

export async function endSession(reply: FastifyReply, { db }: ServerContext): Promise<void> {
  const credential = readToken(reply.request);
  if (credential) await deleteSession(db, credential.token);
  clearSessionCookie(reply);
}

export function endOtherSessions(
  request: FastifyRequest,
  db: Database,
  userId: string,
): Promise<void> {
  return deleteUserSessions(db, userId, readToken(request)?.token);
}
