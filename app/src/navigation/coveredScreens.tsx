import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { layout } from '@/view/assets/styles';

/** A detached screen measures as empty, and a long list on it loses its place. */
export const KEEPS_PLACE_BENEATH = { detachPreviousScreen: false };

function InertWhileCovered({ children }: PropsWithChildren) {
  const inert = !useIsFocused();
  return (
    <View {...{ inert }} style={layout.fill}>
      {children}
    </View>
  );
}

/** A browser's Tab key would otherwise reach a screen that stays beneath another. */
export const screenLayout = Platform.select({
  web: ({ children }: PropsWithChildren) => <InertWhileCovered>{children}</InertWhileCovered>,
});
