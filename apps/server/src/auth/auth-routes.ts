import { emailCodeRequestSchema, verifyCodeRequestSchema } from '@visa-timeline/core/api/auth';
import { defineRoute, type Route } from '../http/route';
import { findOrCreateUser } from '../users/user-store';
import { redeemCode, sendCode } from './email-codes';
import { providerRoutes } from './providers/provider-routes';
import { clearSessionCookie, endSession, startSession } from './request-session';
import { deleteUserSessions } from './session-store';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/v1/auth/email',
    summary: 'E-mail a sign-in code and link',
    access: 'public',
    body: emailCodeRequestSchema,
    handle: ({ body, request }, context) =>
      sendCode(context, { ...body, userId: null }, request.ip),
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/auth/email/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: verifyCodeRequestSchema,
    handle: async ({ body, reply }, context) => {
      const email = await redeemCode(context, { ...body, userId: null });
      return startSession(reply, context, body, (transaction) =>
        findOrCreateUser(transaction, email),
      );
    },
  }),
  ...providerRoutes,
  defineRoute({
    method: 'DELETE',
    url: '/v1/auth/session',
    summary: 'End the current session',
    access: 'optional-user',
    handle: ({ reply }, context) => endSession(reply, context),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/auth/sessions',
    summary: "End all the signed-in user's sessions",
    access: 'user',
    handle: async ({ viewer, reply }, { db }) => {
      await deleteUserSessions(db, viewer.id);
      clearSessionCookie(reply);
    },
  }),
];
