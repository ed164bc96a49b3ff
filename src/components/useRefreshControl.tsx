import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** Returns a pull-to-refresh control that spins until `refresh` settles. */
export function useRefreshControl(refresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        tintColor={colors.textMuted}
        colors={[colors.text]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
