import { useState } from 'react';

/** Returns `RefreshControl` props whose spinner shows for a pull only, not a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
  };
}
