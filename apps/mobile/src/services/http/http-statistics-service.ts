import type { StatisticsService } from '../statistics-service';
import type { SendRequest } from './http-client';

export function createHttpStatisticsService(sendRequest: SendRequest): StatisticsService {
  return {
    getOverview: ({ stream, occupation }, query) =>
      sendRequest('GET', `/v1/stats/${stream}/${occupation}`, { query }),
    getPlaceInLine: (query) => sendRequest('GET', '/v1/stats/place-in-line', { query }),
    getTrackRecord: () => sendRequest('GET', '/v1/stats/track-record'),
  };
}
