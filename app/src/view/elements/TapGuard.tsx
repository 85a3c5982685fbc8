import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTapGuard } from './useTapGuard';

interface Props extends PropsWithChildren {
  /** Changes whenever a tap would come to mean something else. */
  offer: string;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the second half of a double tap from its controls, which look the same meanwhile. */
export function TapGuard({ offer, style, children }: Props) {
  return (
    <View pointerEvents={useTapGuard(offer) ? 'box-only' : 'auto'} style={style}>
      {children}
    </View>
  );
}
