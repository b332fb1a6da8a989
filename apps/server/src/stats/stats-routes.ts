import { ApiError } from '@visa-timeline/core/api/errors';
import {
  type Overview,
  overviewParamsSchema,
  overviewQuerySchema,
  type PlaceInLine,
  placeInLineQuerySchema,
} from '@visa-timeline/core/api/statistics';
import { predictGrant } from '@visa-timeline/core/forecast/predict-grant';
import type { TrackRecord } from '@visa-timeline/core/forecast/track-record';
import { computeOverview } from '@visa-timeline/core/statistics/overview';
import { computePlaceInLine } from '@visa-timeline/core/statistics/place-in-line';
import { getRequestDate } from '../http/request-date';
import { defineRoute, type Route } from '../http/route';

export const statsRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/stats/:stream/:occupation',
    summary: 'Get the Overview figures of a stream and an occupation; either may be "all"',
    access: 'public',
    params: overviewParamsSchema,
    query: overviewQuerySchema,
    handle: async ({ params, query }, context): Promise<Overview> => {
      const { index } = await context.loadCaseIndex();
      return computeOverview(index, { ...params, ...query }, getRequestDate(query, context));
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/stats/place-in-line',
    summary: "Get a case's position and forecast, and its stream's Backlog",
    access: 'public',
    query: placeInLineQuerySchema,
    handle: async ({ query }, context): Promise<PlaceInLine> => {
      const today = getRequestDate(query, context);
      const [figures, model = null, publishedTimes] = await Promise.all([
        context.loadCaseIndex().then(({ index }) => computePlaceInLine(index, query, today)),
        context.forecastModel.getValue(),
        context.loadPublishedTimes(),
      ]);
      return {
        ...figures,
        forecast: predictGrant(model, query, today),
        publishedTimes: publishedTimes.find(({ stream }) => stream === query.stream) ?? null,
      };
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/stats/track-record',
    summary: "Get the forecast's accuracy on this community's history, or null",
    access: 'public',
    handle: async (_input, context): Promise<TrackRecord | null> => {
      const trackRecord = await context.trackRecord.getValue();
      if (trackRecord === undefined) {
        const message = "The track record isn't available right now. Try again soon.";
        throw new ApiError(503, { code: 'track_record_unavailable', message });
      }
      return trackRecord;
    },
  }),
];
