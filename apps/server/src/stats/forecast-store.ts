import { isInStatisticsPool } from '@visa-timeline/core/access/case-access';
import { OPTIONAL_ANSWERS } from '@visa-timeline/core/case/enums';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import {
  type ForecastCase,
  type ForecastSource,
  toForecastCase,
} from '@visa-timeline/core/forecast/forecast-case';
import type pg from 'pg';
import { definePreparedQuery, formatColumns, formatTimestampColumns } from '../db/prepared-query';

const BATCH_SIZE = 1000;
const POOL_FIELDS = ['visibility', 'source', 'verified'] as const;
const TRAIT_FIELDS = ['stream', 'occupationCode', 'isActivityKnown', ...OPTIONAL_ANSWERS];

type Row = ForecastSource & Pick<CaseRecord, (typeof POOL_FIELDS)[number]> & { serial: number };

const selectBatch = definePreparedQuery<Row>(
  'select-forecast-sources',
  `select serial, ${formatColumns([...POOL_FIELDS, ...TRAIT_FIELDS])},
     ${formatTimestampColumns(['createdAt', 'lastUpdatedAt'])},
     (select coalesce(json_agg(milestone), '[]') from (
       select stage, date, ${formatTimestampColumns(['recordedAt'])} from milestones
       where case_id = cases.id order by date, stage, recorded_at
     ) milestone) as milestones
   from cases where serial > $1 order by serial limit ${BATCH_SIZE}`,
);

/** Reads the statistics pool in batches, so that only its compact form accumulates in memory. */
export async function listForecastCases(pool: pg.Pool): Promise<ForecastCase[]> {
  const cases: ForecastCase[] = [];
  let lastSerial: number | undefined = 0;
  while (lastSerial !== undefined) {
    const rows: Row[] = await selectBatch(pool, lastSerial);
    cases.push(...rows.filter(isInStatisticsPool).flatMap((row) => toForecastCase(row) ?? []));
    lastSerial = rows.at(-1)?.serial;
  }
  return cases;
}
