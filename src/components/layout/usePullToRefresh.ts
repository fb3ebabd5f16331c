import { useState } from 'react';

/** The props that a list or a `RefreshControl` needs. The spinner shows only for a pull, not for every sync. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
    },
  };
}
