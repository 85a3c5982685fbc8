import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { palettes, PinnedScheme, radius } from '@/view/assets/styles';

/** The near-black page with its two glows. All that it holds is dark in both schemes. */
export function NightGround({ children }: PropsWithChildren) {
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.page}>
      <View style={[StyleSheet.absoluteFill, styles.sky]}>
        <View style={[styles.glow, styles.violetGlow]} />
        <View style={[styles.glow, styles.pinkGlow]} />
      </View>
      <PinnedScheme value="dark">{children}</PinnedScheme>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.dark.page },
  sky: { overflow: 'hidden' },
  glow: { position: 'absolute', aspectRatio: 1, borderRadius: radius.round, opacity: 0.14 },
  violetGlow: { width: 300, top: -120, right: -100, backgroundColor: palettes.dark.violet },
  pinkGlow: { width: 240, bottom: -60, left: -100, backgroundColor: palettes.dark.accent },
});
