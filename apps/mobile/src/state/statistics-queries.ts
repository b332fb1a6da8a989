import { useQuery } from '@tanstack/react-query';
import type {
  Overview,
  OverviewParams,
  OverviewQuery,
  PlaceInLine,
  PlaceInLineQuery,
} from '@visa-timeline/core/api/statistics';
import type { TrackRecord } from '@visa-timeline/core/forecast/track-record';
import type { RemoteData } from '../ui/remote-content';
import { useAccountKey } from './query-client';
import { useRemoteData } from './remote-data';
import { useServices } from './services-context';
import { useToday } from './today';
import { usePreviousData } from './use-previous-data';

export function useOverview(
  params: OverviewParams,
  period: OverviewQuery['period'],
): RemoteData<Overview> {
  const { data } = useServices();
  const today = useToday();
  const queryKey = useAccountKey('overview', params, period);
  const result = useQuery({ queryKey, queryFn: () => data.getOverview(params, { period, today }) });
  return usePreviousData(useRemoteData(result));
}

export function usePlaceInLine(query: PlaceInLineQuery): RemoteData<PlaceInLine> {
  const { data } = useServices();
  const today = useToday();
  const queryKey = useAccountKey('place-in-line', query);
  const result = useQuery({ queryKey, queryFn: () => data.getPlaceInLine({ ...query, today }) });
  return usePreviousData(useRemoteData(result));
}

export function useTrackRecord(): RemoteData<TrackRecord | null> {
  const { data } = useServices();
  return useRemoteData(
    useQuery({ queryKey: useAccountKey('track-record'), queryFn: data.getTrackRecord }),
  );
}
