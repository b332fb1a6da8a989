import type { PublishedTimes } from '@visa-timeline/core/api/published-times';
import { type CalendarDate, toUtcDate } from '@visa-timeline/core/dates/calendar-date';
import type { FastifyInstance } from 'fastify';
import { type CaseIndexLoader, createCaseIndexLoader } from '../cases/case-index-loader';
import type { ServerContext } from '../context';
import { shareNextRun } from '../db/share-next-run';
import { BackgroundResult } from './background-result';
import type { ForecastJobName, ForecastJobResult } from './forecast-job-main';
import { listPublishedTimes } from './published-times-store';
import { runForecastJob } from './run-forecast-job';

export const REFIT_INTERVAL_MS = 60_000;
// The track record fits one model for each of several past dates, and it changes slowly.
const TRACK_RECORD_INTERVAL_MS = 15 * REFIT_INTERVAL_MS;

/** What one server process keeps between requests to answer lists and statistics. */
export interface StatsSources {
  loadCaseIndex: CaseIndexLoader;
  loadPublishedTimes: () => Promise<PublishedTimes[]>;
  forecastModel: BackgroundResult<ForecastJobResult<'model'>>;
  trackRecord: BackgroundResult<ForecastJobResult<'trackRecord'>>;
}

export function createStatsSources({
  pool,
  settings,
  getNow,
}: Pick<ServerContext, 'pool' | 'settings' | 'getNow'>): StatsSources {
  const loadCaseIndex = createCaseIndexLoader(pool);
  const getToday = (): CalendarDate => toUtcDate(getNow().toISOString());

  function createJobResult<Name extends ForecastJobName>(
    name: Name,
    minIntervalMs: number,
  ): BackgroundResult<ForecastJobResult<Name>> {
    return new BackgroundResult({
      getVersion: async () => `${(await loadCaseIndex()).version} ${getToday()}`,
      compute: (signal) =>
        runForecastJob(name, { databaseUrl: settings.DATABASE_URL, today: getToday(), signal }),
      minIntervalMs,
      getNow,
    });
  }

  return {
    loadCaseIndex,
    loadPublishedTimes: shareNextRun(() => listPublishedTimes(pool)),
    forecastModel: createJobResult('model', REFIT_INTERVAL_MS),
    trackRecord: createJobResult('trackRecord', TRACK_RECORD_INTERVAL_MS),
  };
}

/** Loads the index when `server` starts listening, and stops the forecast jobs when it closes. */
export function registerStatsHooks(server: FastifyInstance, sources: StatsSources): void {
  server.addHook('onListen', () => {
    // If this fails, the first request that needs the index loads it.
    sources.loadCaseIndex().catch((err: unknown) => server.log.warn({ err }, 'index load failed'));
  });
  for (const result of [sources.forecastModel, sources.trackRecord]) {
    result.on('failure', (err) => server.log.error({ err }, 'forecast job failed'));
    server.addHook('onClose', () => result.close());
  }
}
