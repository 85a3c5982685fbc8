import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
}

interface Props extends PropsWithChildren {
  /** The one number that the screen is about. */
  figure?: Figure;
  tiles?: Figure[];
}

/** Continues the header downwards. Pass it as the `hero` of a `Screen` or a `PagedList`. */
export function Hero({ figure, tiles = [], children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.content}>
        {figure && (
          <View role="group" aria-label={figure.label}>
            <Text variant="label" color="onNavyMuted">
              {figure.label}
            </Text>
            <Text variant="figure" color="onNavy" aria-live="polite" maxFontSizeMultiplier={1.3}>
              {figure.value}
            </Text>
          </View>
        )}
        {tiles.length > 0 && (
          <View style={styles.tiles}>
            {tiles.map(({ label, value }) => (
              <View key={label} role="group" aria-label={label} style={styles.tile}>
                <Text variant="heading" color="onNavy">
                  {value}
                </Text>
                <Text variant="caption" color="onNavyMuted">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  hero: {
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.navy,
  },
  content: {
    ...layout.column,
    gap: space.ladle,
    paddingTop: space.dash,
    paddingBottom: space.bowl,
  },
  tiles: { ...layout.wrap, alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    padding: space.spoon,
    borderRadius: radius.card,
    backgroundColor: colors.navyGlass,
  },
}));
