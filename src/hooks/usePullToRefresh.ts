import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { queryClient } from '../services/queryClient';
import { useTheme } from '../theme';
import { useIsOnline } from './useIsOnline';

/**
 * Returns RefreshControl props that spin only for a pull, not for a background refetch.
 * By default a pull refetches every mounted query.
 */
export function usePullToRefresh(
  refetch: () => Promise<unknown> = () => queryClient.invalidateQueries(),
): RefreshControlProps {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    // Offline, a refetch stays paused until the connection returns.
    refreshing: isRefreshing && isOnline,
    tintColor: colors.primary,
    colors: [colors.brand],
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
