import type { CaseSummarySource } from '@visa-timeline/core/access/case-views';
import { DETAIL_FIELDS } from '@visa-timeline/core/case/enums';
import { defineBatchedLookup } from '../db/batched-lookup';
import { definePreparedQuery, formatColumns, formatTimestampColumns } from '../db/prepared-query';

const SUMMARY_FIELDS = [
  'id',
  'ownerId',
  'labelNumber',
  'source',
  'verified',
  'isTextHidden',
  'commentCount',
  ...DETAIL_FIELDS,
  'nominationLodgedAt',
  'visaLodgedAt',
  'grantedAt',
  'closedAt',
  'currentStage',
] as const;

type Summary = Pick<CaseSummarySource, (typeof SUMMARY_FIELDS)[number] | 'lastUpdatedAt'>;

// One JSON value parses faster than the hundreds of fields of a page's rows.
const selectSummaries = definePreparedQuery<{ summaries: Summary[] | null }>(
  'select-case-summaries',
  `select json_agg(summary) as summaries from (
     select ${formatColumns(SUMMARY_FIELDS)}, ${formatTimestampColumns(['lastUpdatedAt'])}
     from cases where id = any($1) and visibility <> 'private'
   ) summary`,
);

/** Keeps the order of `caseIds`, and omits a case that has since turned private or been deleted. */
export const listSummarySources = defineBatchedLookup<CaseSummarySource>(
  async (pool, caseIds) => (await selectSummaries(pool, caseIds))[0]?.summaries ?? [],
  ({ id }) => id,
);
