import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/theme-context';

/** The element for a list's `refreshControl`. It spins only for a pull, until `onRefresh` settles. */
export function useRefreshControl(onRefresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshList}
      tintColor={colors.accentLine}
      colors={[colors.accentLine]}
      progressBackgroundColor={colors.card}
    />
  );
}
