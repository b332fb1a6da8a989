import {
  contentTargetSchema,
  idParamsSchema,
  queueQuerySchema,
  reportInputSchema,
  serialPageQuerySchema,
} from '@visa-timeline/core/api/comment-schemas';
import { buildSinglePage } from '@visa-timeline/core/comments/serial-page';
import { runCommunityWrite } from '../comments/community-transaction';
import type { RateLimit } from '../http/rate-limiter';
import { defineRoute, type Route } from '../http/route';
import { listQueue } from './list-queue';
import { listLogEntries } from './moderation-log';
import { banAuthor, liftBan, listBans } from './posting-bans';
import { reportContent } from './report-content';

const REPORTS_PER_USER: RateLimit = { name: 'report', maxCount: 20, windowSeconds: 3600 };

export const moderationRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/v1/reports',
    summary: "Report a comment, or a timeline's nickname or notes",
    access: 'user',
    body: reportInputSchema,
    handle: async ({ viewer, body }, context) => {
      await context.rateLimiter.consume(REPORTS_PER_USER, viewer.id);
      await runCommunityWrite(context, viewer, (write) => reportContent(write, body));
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/reports',
    summary: 'List the reported comments and timelines, and the claimed imports',
    access: 'moderator',
    query: queueQuerySchema,
    handle: ({ viewer, query }, { db }) => listQueue(db, viewer, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/bans',
    summary: 'List the names that are stopped from posting',
    access: 'moderator',
    handle: async (_input, { db }) => buildSinglePage(await listBans(db)),
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/bans',
    summary: 'Stop the author of a comment or of a public timeline from posting',
    access: 'moderator',
    body: contentTargetSchema,
    handle: ({ viewer, body }, context) =>
      runCommunityWrite(context, viewer, (write) => banAuthor(write, body)),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/bans/:id',
    summary: 'Lift a posting ban',
    access: 'moderator',
    params: idParamsSchema,
    handle: ({ viewer, params }, context) =>
      runCommunityWrite(context, viewer, (write) => liftBan(write, params.id)),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/moderation-log',
    summary: "List the moderators' actions, newest first",
    access: 'moderator',
    query: serialPageQuerySchema,
    handle: ({ viewer, query }, { db }) => listLogEntries(db, viewer, query.cursor),
  }),
];
