import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AppConfig } from '@visa-timeline/core/api/config';
import { useAccountKey } from './query-client';
import { useServices } from './services-context';

export function useConfigQuery(): UseQueryResult<AppConfig> {
  const { data } = useServices();
  return useQuery({ queryKey: useAccountKey('config'), queryFn: data.getConfig });
}
