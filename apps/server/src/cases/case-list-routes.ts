import { buildCaseSummary } from '@visa-timeline/core/access/case-views';
import { type CaseListPage, caseListQuerySchema } from '@visa-timeline/core/api/case-list';
import { selectCasePage } from '@visa-timeline/core/case-index/select-case-page';
import { getRequestDate } from '../http/request-date';
import { defineRoute, type Route } from '../http/route';
import { listSummarySources } from './case-list-store';

export const caseListRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/cases',
    summary: 'List the cases that are not private',
    access: 'optional-user',
    query: caseListQuerySchema,
    handle: async ({ query, viewer }, context): Promise<CaseListPage> => {
      const { index } = await context.loadCaseIndex();
      const page = selectCasePage(index, query, getRequestDate(query, context));
      const sources = await listSummarySources(context.pool, page.items);
      return { ...page, items: sources.map((source) => buildCaseSummary(source, viewer)) };
    },
  }),
];
