import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { layout, palettes } from '@/view/assets/styles';
import { AwaitingData, NightGround } from '@/view/elements';

const spinner = (
  <ActivityIndicator
    aria-label="Loading"
    size="large"
    color={palettes.dark.brand}
    style={layout.fill}
  />
);

export function LaunchScreen({ awaiting }: { awaiting?: UseQueryResult }) {
  return (
    <NightGround>
      {awaiting ? <AwaitingData query={awaiting} placeholder={spinner} /> : spinner}
    </NightGround>
  );
}
