import type { CaseSummarySource } from '@visa-timeline/core/access/case-views';
import type pg from 'pg';
import { definePreparedQuery, formatColumns } from '../db/prepared-query';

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
  'lastUpdatedAt',
] as const;

const selectSummaries = definePreparedQuery<
  Pick<CaseSummarySource, (typeof SUMMARY_FIELDS)[number]>
>(
  'select-case-summaries',
  `select ${formatColumns(SUMMARY_FIELDS)} from cases
   where id = any($1) and visibility <> 'private' order by array_position($1, id)`,
);

/** Keeps the order of `caseIds`, and omits a case that has since turned private or been deleted. */
export function listSummarySources(
  pool: pg.Pool,
  caseIds: readonly string[],
): Promise<CaseSummarySource[]> {
  return selectSummaries(pool, caseIds);
}
