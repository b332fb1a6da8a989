import { buildCaseView } from '@visa-timeline/core/access/case-views';
import { caseParamsSchema } from '@visa-timeline/core/api/case-schemas';
import { casePatchSchema } from '@visa-timeline/core/api/comment-schemas';
import { editsRequestSchema } from '@visa-timeline/core/api/edit-schemas';
import { runCommunityWrite } from '../comments/community-transaction';
import { defineRoute, type Route } from '../http/route';
import { reviewCase } from '../moderation/review-content';
import { isImportedCase, removeImportedCase } from '../moderation/review-imports';
import { getViewableCase } from './case-store';
import { deleteOwnCase } from './own-case-lifecycle';
import { findOwnCase, submitEdits } from './own-case-service';

export const caseRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/users/me/case',
    summary: "Get the signed-in user's case, or null",
    access: 'user',
    handle: ({ viewer }, { db }) => findOwnCase(db, viewer),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/cases/:id',
    summary: 'Get a case and its milestones, as the viewer may see them',
    access: 'optional-user',
    params: caseParamsSchema,
    handle: async ({ params, viewer }, { db }) =>
      buildCaseView(await getViewableCase(db, params.id, viewer), viewer),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/cases/:id/milestones',
    summary: "List a case's milestones",
    access: 'optional-user',
    params: caseParamsSchema,
    handle: async ({ params, viewer }, { db }) => {
      const record = await getViewableCase(db, params.id, viewer);
      const { milestones } = buildCaseView(record, viewer);
      return { items: milestones, next: null, total: milestones.length };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/cases/:id/edits',
    summary: "Apply edits to the signed-in user's case",
    access: 'user',
    params: caseParamsSchema,
    body: editsRequestSchema,
    handle: ({ params, body, viewer }, context) => submitEdits(context, viewer, params.id, body),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/v1/cases/:id',
    summary: "Verify an imported case, or hide or restore a public case's nickname and notes",
    access: 'moderator',
    params: caseParamsSchema,
    body: casePatchSchema,
    handle: ({ params, body, viewer }, context) =>
      runCommunityWrite(context, viewer, (write) => reviewCase(write, params.id, body)),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/cases/:id',
    summary: "Delete the signed-in user's case or, as a moderator, an imported case",
    access: 'user',
    params: caseParamsSchema,
    handle: ({ params, viewer }, context) =>
      runCommunityWrite(context, viewer, async (write) =>
        viewer.isModerator && (await isImportedCase(write.transaction, params.id))
          ? removeImportedCase(write, params.id)
          : deleteOwnCase(write, params.id),
      ),
  }),
];
