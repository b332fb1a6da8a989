import { userPatchSchema } from '@visa-timeline/core/api/users';
import { findOwnCase } from '../cases/own-case-service';
import { defineRoute, type Route } from '../http/route';
import { getUser, recordDisclaimerAcceptance } from './user-store';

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
    handle: async ({ viewer, body }, { db, getNow }) => {
      if (body.acceptedDisclaimer)
        await recordDisclaimerAcceptance(db, viewer.id, getNow().toISOString());
      return getUser(db, viewer.id);
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/users/me/export',
    summary: "Export the signed-in user's data",
    access: 'user',
    handle: async ({ viewer }, { db }) => ({
      user: await getUser(db, viewer.id),
      case: await findOwnCase(db, viewer),
    }),
  }),
];
