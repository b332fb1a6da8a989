import type {
  Overview,
  OverviewParams,
  OverviewQuery,
  PlaceInLine,
  PlaceInLineQuery,
} from '@visa-timeline/core/api/statistics';
import type { TrackRecord } from '@visa-timeline/core/forecast/track-record';

export interface StatisticsService {
  getOverview: (params: OverviewParams, query: OverviewQuery) => Promise<Overview>;
  getPlaceInLine: (query: PlaceInLineQuery) => Promise<PlaceInLine>;
  /** Null until the community has enough history. */
  getTrackRecord: () => Promise<TrackRecord | null>;
}
