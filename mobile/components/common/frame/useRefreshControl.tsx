import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** Spins only for the user's own pull, never for a refetch in the background. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.link}
      colors={[colors.primary]}
    />
  );
}
