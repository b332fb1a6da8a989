import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { fitForecastModel } from '@visa-timeline/core/forecast/forecast-model';
import { computeTrackRecord } from '@visa-timeline/core/forecast/track-record';
import { createPool } from '../db/connection';
import { exitWithError } from '../system/serialize-error';
import { listForecastCases } from './forecast-store';

// The entry point of the child process that `runForecastJob` starts.

const JOBS = { model: fitForecastModel, trackRecord: computeTrackRecord };

export type ForecastJobName = keyof typeof JOBS;
export type ForecastJobResult<Name extends ForecastJobName> = ReturnType<(typeof JOBS)[Name]>;

process.on('uncaughtException', exitWithError);

const [jobName, today] = process.argv.slice(2) as [ForecastJobName, CalendarDate];
const pool = createPool(process.env.DATABASE_URL ?? '');
const cases = await listForecastCases(pool).finally(() => pool.end());
process.send?.({ result: JOBS[jobName](cases, today) });
