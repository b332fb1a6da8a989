import type { Page } from '@visa-timeline/core/api/page';
import {
  assertPublishedDate,
  type PublishedTimes,
  publishedTimesInputSchema,
  publishedTimesParamsSchema,
} from '@visa-timeline/core/api/published-times';
import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { runCommunityWrite } from '../comments/community-transaction';
import { defineRoute, type Route } from '../http/route';
import { logAction } from '../moderation/moderation-log';
import { writePublishedTimes } from './published-times-store';

export const publishedTimesRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/published-times',
    summary: "List the department's published processing times",
    access: 'public',
    handle: async (_input, { loadPublishedTimes }): Promise<Page<PublishedTimes>> => {
      const items = await loadPublishedTimes();
      return { items, next: null, total: items.length };
    },
  }),
  defineRoute({
    method: 'PUT',
    url: '/v1/published-times/:stream',
    summary: "Set a stream's published processing times",
    access: 'moderator',
    params: publishedTimesParamsSchema,
    body: publishedTimesInputSchema,
    handle: async ({ viewer, params: { stream }, body }, context): Promise<PublishedTimes> => {
      assertPublishedDate(body.publishedAt, toLatestLocalDate(context.getNow()));
      await runCommunityWrite(context, viewer, async (write) => {
        await writePublishedTimes(write.transaction, stream, body);
        await logAction(write, 'set_published_times', { detail: stream });
      });
      return { ...body, stream };
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/published-times/:stream',
    summary: "Delete a stream's published processing times",
    access: 'moderator',
    params: publishedTimesParamsSchema,
    handle: ({ viewer, params: { stream } }, context) =>
      runCommunityWrite(context, viewer, async (write) => {
        await writePublishedTimes(write.transaction, stream, null);
        await logAction(write, 'delete_published_times', { detail: stream });
      }),
  }),
];
