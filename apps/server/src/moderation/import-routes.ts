import { buildCaseSummary } from '@visa-timeline/core/access/case-views';
import { caseParamsSchema } from '@visa-timeline/core/api/case-schemas';
import {
  idPageQuerySchema,
  idParamsSchema,
  importPatchSchema,
} from '@visa-timeline/core/api/comment-schemas';
import { buildSinglePage } from '@visa-timeline/core/comments/serial-page';
import { listSummarySources } from '../cases/case-list-store';
import { runCommunityWrite } from '../comments/community-transaction';
import type { RateLimit } from '../http/rate-limiter';
import { defineRoute, type Route } from '../http/route';
import { listImportSources, listUnverifiedCaseIds } from '../imports/import-moderation';
import { claimImport, dismissClaims, getOwnImports } from './import-claims';
import { removeSource, verifySource } from './review-imports';

const CLAIMS_PER_USER: RateLimit = { name: 'claim', maxCount: 5, windowSeconds: 24 * 3600 };

export const importRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/users/me/imports',
    summary: 'Get the imported cases that the signed-in user has claimed, or that match theirs',
    access: 'user',
    handle: ({ viewer }, { db }) => getOwnImports(db, viewer.id),
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/cases/:id/claims',
    summary: "Ask a moderator to remove an imported case that is the signed-in user's",
    access: 'user',
    params: caseParamsSchema,
    handle: async ({ viewer, params }, context) => {
      await context.rateLimiter.consume(CLAIMS_PER_USER, viewer.id);
      await runCommunityWrite(context, viewer, (write) => claimImport(write, params.id));
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/cases/:id/claims',
    summary: 'Dismiss the claims on an imported case, and keep the case',
    access: 'moderator',
    params: caseParamsSchema,
    handle: ({ viewer, params }, context) =>
      runCommunityWrite(context, viewer, (write) => dismissClaims(write, params.id)),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/imports',
    summary: 'List the sources of imported cases',
    access: 'moderator',
    handle: async (_input, { db }) => buildSinglePage(await listImportSources(db)),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/imports/:id/cases',
    summary: "List a source's unverified cases",
    access: 'moderator',
    params: idParamsSchema,
    query: idPageQuerySchema,
    handle: async ({ viewer, params, query }, { db, pool }) => {
      const page = await listUnverifiedCaseIds(db, params.id, query.cursor);
      const sources = await listSummarySources(pool, page.items);
      return { ...page, items: sources.map((source) => buildCaseSummary(source, viewer)) };
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/v1/imports/:id',
    summary: 'Verify every case of a source',
    access: 'moderator',
    params: idParamsSchema,
    body: importPatchSchema,
    handle: ({ viewer, params }, context) =>
      runCommunityWrite(context, viewer, (write) => verifySource(write, params.id)),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/imports/:id',
    summary: 'Remove every case of a source; no later import restores them',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ viewer, params }, context) =>
      runCommunityWrite(context, viewer, (write) => removeSource(write, params.id)),
  }),
];
