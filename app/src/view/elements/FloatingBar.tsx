import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import { View } from 'react-native';
import { layout, radius, shadow, size, space, themedStyles } from '@/view/assets/styles';
import { Icon, type Glyph } from './Icon';
import { useBottomInset } from './StickyFooter';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  label: string;
  detail: string;
  /** An amount, at the right. */
  figure?: string;
  onPress: () => void;
}

/** A dark bar that leads on to the next step. Pass it as the `footer` of a `Screen`. */
export function FloatingBar({ icon, label, detail, figure, onPress }: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.dash;
  return (
    <View style={[styles.margin, { paddingBottom }]}>
      <Tappable
        aria-label={[label, detail, figure].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        style={styles.bar}
      >
        <View style={styles.disc}>
          <Icon icon={icon} color="onFill" />
        </View>
        <View style={layout.fill}>
          <Text variant="strong" color="onNavy">
            {label}
          </Text>
          <Text variant="caption" color="onNavyMuted">
            {detail}
          </Text>
        </View>
        <Text variant="heading" color="onNavy">
          {figure}
        </Text>
        <Icon icon={ChevronIcon} color="onNavyMuted" />
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  margin: { ...layout.column, paddingTop: space.dash },
  bar: {
    ...layout.row,
    minHeight: size.controlLarge,
    paddingHorizontal: space.spoon,
    paddingVertical: space.dash,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
    boxShadow: shadow.floating,
  },
  disc: {
    ...layout.center,
    width: 38,
    height: 38,
    borderRadius: radius.control,
    backgroundColor: colors.brandFill,
  },
}));
