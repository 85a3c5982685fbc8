import { StyleSheet } from 'react-native';
import { layout, palettes, radius, space } from '@/view/assets/styles';

export const styles = StyleSheet.create({
  halo: {
    padding: space.spoon,
    borderRadius: radius.round,
    backgroundColor: palettes.dark.brandTint,
  },
  emblem: {
    ...layout.center,
    width: 80,
    height: 80,
    borderRadius: radius.round,
    backgroundColor: palettes.dark.brandFill,
  },
  promises: { alignSelf: 'center', maxWidth: '100%', gap: space.spoon },
});
