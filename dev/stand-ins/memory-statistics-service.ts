import { isInStatisticsPool } from '@visa-timeline/core/access/case-access';
import { toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { type ForecastCase, toForecastCase } from '@visa-timeline/core/forecast/forecast-case';
import { fitForecastModel } from '@visa-timeline/core/forecast/forecast-model';
import { predictGrant } from '@visa-timeline/core/forecast/predict-grant';
import { computeTrackRecord } from '@visa-timeline/core/forecast/track-record';
import { computeOverview } from '@visa-timeline/core/statistics/overview';
import { computePlaceInLine } from '@visa-timeline/core/statistics/place-in-line';
import type { StatisticsService } from '@visa-timeline/mobile/src/services/statistics-service';
import type { MemoryBackend } from './memory-backend';

export function createMemoryStatisticsService(backend: MemoryBackend): StatisticsService {
  function listForecastCases(): ForecastCase[] {
    return [...backend.cases.values()]
      .filter(isInStatisticsPool)
      .flatMap((record) => toForecastCase(record) ?? []);
  }

  return {
    getOverview: async (params, { period, today = toLocalDate(new Date()) }) =>
      computeOverview(backend.buildIndex(), { ...params, period }, today),
    async getPlaceInLine(query) {
      const { stream, visaLodgedAt, closedAt, today = toLocalDate(new Date()) } = query;
      const isWaiting = stream && visaLodgedAt && !closedAt;
      return {
        ...computePlaceInLine(backend.buildIndex(), query, today),
        forecast: isWaiting
          ? predictGrant(
              fitForecastModel(listForecastCases(), today),
              { ...query, stream, visaLodgedAt },
              today,
            )
          : null,
        publishedTimes: (stream && backend.publishedTimes.get(stream)) ?? null,
      };
    },
    getTrackRecord: async () => computeTrackRecord(listForecastCases(), toLocalDate(new Date())),
  };
}
