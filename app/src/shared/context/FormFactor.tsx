import { createContext, useContext, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

type FormFactor = 'phone' | 'tablet' | 'largeTablet';

const TABLET_MIN_DP = 600;
const LARGE_TABLET_MIN_DP = 840;

function formFactorOf({ width, height }: LayoutRectangle): FormFactor {
  const shorterSideDp = Math.min(width, height);
  if (shorterSideDp >= LARGE_TABLET_MIN_DP) return 'largeTablet';
  return shorterSideDp >= TABLET_MIN_DP ? 'tablet' : 'phone';
}

const Current = createContext<FormFactor>('phone');

/** Measures the app's own frame, which in a desktop browser is narrower than the window. */
export function FormFactorProvider({ children }: PropsWithChildren) {
  const [formFactor, setFormFactor] = useState<FormFactor>('phone');
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setFormFactor(formFactorOf(event.nativeEvent.layout))}
    >
      <Current value={formFactor}>{children}</Current>
    </View>
  );
}

export const useFormFactor = () => useContext(Current);
