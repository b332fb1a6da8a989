import type { CaseSummarySource } from '@visa-timeline/core/access/case-views';
import type pg from 'pg';
import { definePreparedQuery, formatColumns, formatTimestampColumns } from '../db/prepared-query';

const SUMMARY_FIELDS = [
  'id',
  'ownerId',
  'labelNumber',
  'source',
  'verified',
  'isTextHidden',
  'commentCount',
  'stream',
  'occupationCode',
  'state',
  'visibility',
  'nickname',
  'onshore',
  'regional',
  'accredited',
  'prioritySector',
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
  `select json_agg(summary order by array_position($1, id)) as summaries from (
     select ${formatColumns(SUMMARY_FIELDS)}, ${formatTimestampColumns(['lastUpdatedAt'])}
     from cases where id = any($1) and visibility <> 'private'
   ) summary`,
);

/** Keeps the order of `caseIds`, and omits a case that has since turned private or been deleted. */
export async function listSummarySources(
  pool: pg.Pool,
  caseIds: readonly string[],
): Promise<CaseSummarySource[]> {
  const [row] = await selectSummaries(pool, caseIds);
  return row?.summaries ?? [];
}
