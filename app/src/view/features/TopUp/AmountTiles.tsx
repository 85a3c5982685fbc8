import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';
import { Tappable, Text } from '@/view/elements';

interface Props {
  /** `caption` says what the amount buys, such as "7 days". */
  options: { amountMinor: number; caption?: string }[];
  chosenMinor: number | undefined;
  disabled: boolean;
  onChoose: (amountMinor: number) => void;
}

export function AmountTiles({ options, chosenMinor, disabled, onChoose }: Props) {
  const styles = useStyles();
  const { format } = useMoney();
  return (
    <View role="radiogroup" aria-label="Quick choices" style={styles.tiles}>
      {options.map(({ amountMinor, caption }) => {
        const chosen = amountMinor === chosenMinor;
        return (
          <Tappable
            key={amountMinor}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChoose(amountMinor)}
            style={[styles.tile, chosen && styles.chosen]}
          >
            <Text variant="heading" color={chosen ? 'brand' : 'text'}>
              {format(amountMinor)}
            </Text>
            {!!caption && (
              <Text variant="caption" color={chosen ? 'brand' : 'muted'}>
                {caption}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tiles: { ...layout.wrap, alignItems: 'stretch' },
  tile: {
    ...layout.center,
    flexGrow: 1,
    minWidth: '30%',
    minHeight: size.controlLarge,
    padding: space.dash,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
