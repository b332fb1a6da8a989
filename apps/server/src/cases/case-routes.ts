import { buildCaseView } from '@visa-timeline/core/access/case-views';
import { caseParamsSchema } from '@visa-timeline/core/api/case-schemas';
import { editsRequestSchema } from '@visa-timeline/core/api/edit-schemas';
import { defineRoute, type Route } from '../http/route';
import { getViewableCase } from './case-store';
import { deleteOwnCase, findOwnCase, submitEdits } from './own-case-service';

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
    method: 'DELETE',
    url: '/v1/cases/:id',
    summary: "Delete the signed-in user's case",
    access: 'user',
    params: caseParamsSchema,
    handle: ({ params, viewer }, { db }) => deleteOwnCase(db, viewer, params.id),
  }),
];
