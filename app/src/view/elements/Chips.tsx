import { ScrollView, type PressableProps } from 'react-native';
import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps extends Pick<PressableProps, 'aria-label' | 'disabled'> {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  /** Leave out for a chip that only opens something. */
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({ label, onPress, icon, selected, ...rest }: ChipProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={selected ? 'onFill' : 'brand'} />}
      <Text
        variant="label"
        color={selected ? 'onFill' : 'text'}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Tappable>
  );
}

interface FilterProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few, in a line that scrolls out to the edges of the page. */
export function FilterPills<Value>({ label, options, value, onChange }: FilterProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    ...layout.row,
    gap: 6,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.ladle,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.ladle },
  pills: { gap: space.dash, paddingHorizontal: space.ladle },
}));
