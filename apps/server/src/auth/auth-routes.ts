import { emailCodeRequestSchema, verifyCodeRequestSchema } from '@visa-timeline/core/api/auth';
import { defineRoute, type Route } from '../http/route';
import { buildSignInMessage } from '../mail/sign-in-message';
import { findOrCreateUser } from '../users/user-store';
import { issueCode, redeemCode } from './email-codes';
import { endSession, startSession } from './request-session';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/v1/auth/email',
    summary: 'E-mail a sign-in code and link',
    access: 'public',
    body: emailCodeRequestSchema,
    handle: async ({ body, request }, context) => {
      const { attemptId, code } = await issueCode(context, body, request.ip);
      await context.mailer.send(buildSignInMessage(body.email, code, context.settings.PUBLIC_URL));
      return { attemptId };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/auth/email/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: verifyCodeRequestSchema,
    handle: async ({ body, reply }, context) => {
      const email = await redeemCode(context, body.attemptId, body.code);
      return startSession(reply, context, await findOrCreateUser(context.db, email), body);
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/auth/session',
    summary: 'End the current session',
    access: 'optional-user',
    handle: ({ reply }, context) => endSession(reply, context),
  }),
];
