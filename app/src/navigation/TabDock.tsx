import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartIcon from 'lucide-static/icons/chart-column.svg';
import CompassIcon from 'lucide-static/icons/compass.svg';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import DishIcon from 'lucide-static/icons/utensils.svg';
import WalletIcon from 'lucide-static/icons/wallet.svg';
import { View } from 'react-native';
import { layout, radius, size, space, themedStyles } from '@/view/assets/styles';
import { CountBadge, Icon, labelWithCount, Tappable, Text, type Glyph } from '@/view/elements';
import type { TabName } from './types';

const ICONS: Record<TabName, Glyph> = {
  Discover: CompassIcon,
  Orders: ReceiptIcon,
  Wallet: WalletIcon,
  Dashboard: MerchantIcon,
  Menu: DishIcon,
  Earnings: ChartIcon,
  Settings: SettingsIcon,
};

/** The bottom bar of both roles. A number in a tab's `tabBarBadge` option shows as its badge. */
export function TabDock({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  function open(key: string, name: string) {
    const press = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.dash) }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const ink = selected ? 'onNavy' : 'onNavyMuted';
          const count = Number(descriptors[key]?.options.tabBarBadge ?? 0);
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={labelWithCount(name, count)}
              aria-selected={selected}
              onPress={() => open(key, name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {name}
              </Text>
              <View>
                <Icon icon={ICONS[name as TabName]} size={22} color={ink} />
                <CountBadge count={count} style={styles.badge} />
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  dock: {
    paddingTop: space.dash,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.tabBar,
  },
  tabs: { ...layout.column, flexDirection: 'row', paddingHorizontal: space.dash },
  // Reversed, so that the name comes before the count in reading order, as it does in the label.
  tab: {
    ...layout.center,
    flexDirection: 'column-reverse',
    flex: 1,
    gap: 2,
    minHeight: size.controlLarge,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.tabPill },
  badge: { top: -5, right: -13 },
}));
