import { View } from 'react-native';
import { layout, PinnedScheme, themedStyles } from '@/view/assets/styles';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  icon: Glyph;
  onPress: () => void;
  /** Why it cannot be pressed, or null if it can. */
  obstacle: string | null;
}

/** A hero's main button. A light grey one would stand out on navy just when it is disabled. */
export function HeroAction({ obstacle, ...button }: Props) {
  const styles = useStyles();
  const disabled = obstacle !== null;
  return (
    <View style={layout.stack}>
      <PinnedScheme value="dark">
        <Button {...button} size="large" disabled={disabled} style={disabled && styles.disabled} />
      </PinnedScheme>
      {disabled && (
        <Text variant="caption" color="onNavyMuted" align="center">
          {obstacle}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disabled: { borderColor: colors.navyGlass, backgroundColor: colors.navy },
}));
