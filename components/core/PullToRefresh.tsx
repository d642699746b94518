import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { palette } from '@/constants/theme';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins only for a pull, not for polling. On Android, ScrollView passes its content as `children`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.gold}
      colors={[palette.gold]}
      progressBackgroundColor={palette.raised}
    />
  );
}
