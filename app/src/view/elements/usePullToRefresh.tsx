import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from '@/shared/services/connectivity';
import { useColors } from '@/view/assets/styles';

/** A `refreshControl` that spins for a pull alone, never for a refetch in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const { accent } = useColors();
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={pulled && online}
      tintColor={accent}
      colors={[accent]}
      onRefresh={() => {
        setPulled(true);
        refresh().finally(() => setPulled(false));
      }}
    />
  );
}
