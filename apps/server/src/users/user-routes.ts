import { codeSubmissionSchema, emailCodeRequestSchema } from '@visa-timeline/core/api/auth';
import { createEmailUnchangedError } from '@visa-timeline/core/api/auth-errors';
import { userPatchSchema } from '@visa-timeline/core/api/users';
import { redeemCode, sendCode } from '../auth/email-codes';
import { clearSessionCookie } from '../auth/request-session';
import { defineRoute, type Route } from '../http/route';
import { changeEmail } from './change-email';
import { deleteUser } from './delete-user';
import { exportUserData } from './export-user-data';
import { getUser, updateUser } from './user-store';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/users/me',
    summary: 'Get the signed-in user',
    access: 'user',
    handle: ({ viewer }, { db }) => getUser(db, viewer.id),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/v1/users/me',
    summary: 'Update the signed-in user',
    access: 'user',
    body: userPatchSchema,
    handle: ({ viewer, body }, { db, getNow }) =>
      updateUser(db, viewer.id, body, getNow().toISOString()),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/users/me/export',
    summary: "Export the signed-in user's data",
    access: 'user',
    handle: ({ viewer }, { db, getNow }) => exportUserData(db, viewer.id, getNow()),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/users/me',
    summary: 'Delete the signed-in user and all their data',
    access: 'user',
    handle: async ({ viewer, request, reply }, context) => {
      await deleteUser(context, viewer.id, request.log);
      clearSessionCookie(reply);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/users/me/email',
    summary: 'E-mail a confirmation code to a new address',
    access: 'user',
    body: emailCodeRequestSchema,
    handle: async ({ viewer, body, request }, context) => {
      const user = await getUser(context.db, viewer.id);
      if (user.email === body.email) throw createEmailUnchangedError();
      return sendCode(context, { ...body, userId: viewer.id }, request.ip);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/users/me/email/verify',
    summary: "Change the signed-in user's address with a confirmation code",
    access: 'user',
    body: codeSubmissionSchema,
    handle: async ({ viewer, body, request }, context) => {
      const email = await redeemCode(context, { ...body, userId: viewer.id });
      await changeEmail(context, request, viewer.id, email);
      return getUser(context.db, viewer.id);
    },
  }),
];
