import type { Page } from '@visa-timeline/core/api/page';
import {
  assertPublishedDate,
  type PublishedTimes,
  publishedTimesInputSchema,
  publishedTimesParamsSchema,
} from '@visa-timeline/core/api/published-times';
import { toLatestLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { defineRoute, type Route } from '../http/route';
import { listPublishedTimes, writePublishedTimes } from './published-times-store';

export const publishedTimesRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/published-times',
    summary: "List the department's published processing times",
    access: 'public',
    handle: async (_input, { db }): Promise<Page<PublishedTimes>> => {
      const items = await listPublishedTimes(db);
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
    handle: async ({ params: { stream }, body }, { db, getNow }): Promise<PublishedTimes> => {
      assertPublishedDate(body.publishedAt, toLatestLocalDate(getNow()));
      await writePublishedTimes(db, stream, body);
      return { ...body, stream };
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/published-times/:stream',
    summary: "Delete a stream's published processing times",
    access: 'moderator',
    params: publishedTimesParamsSchema,
    handle: ({ params }, { db }) => writePublishedTimes(db, params.stream, null),
  }),
];
