import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import BackIcon from 'lucide-static/icons/arrow-left.svg';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMarket } from '@/shared/queries/config';
import { useTabTitle } from '@/shared/services/device/browserTab';
import { layout, space } from '@/view/assets/styles';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { TestMoneyMark } from './TestMoneyMark';

interface Props extends PropsWithChildren {
  /** For a browser's tab and history. */
  title: string;
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The top of every screen: Back where there is a way back, the test mark and the offline banner. */
export function TopBar({ title, actions, style, children }: Props) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const pushed = useNavigationState(
    state => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  const { top } = useSafeAreaInsets();
  const market = useMarket().name;
  const tabTitle = title === market ? market : `${title} · ${market}`;
  useTabTitle(useIsFocused() ? tabTitle : undefined);
  return (
    <View style={[style, { paddingTop: top }]}>
      <View style={styles.bar}>
        {pushed && (
          <IconButton icon={BackIcon} label="Back" variant="glass" onPress={navigation.goBack} />
        )}
        <View style={layout.fill}>{children}</View>
        <TestMoneyMark />
        {actions}
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...layout.row,
    minHeight: 64,
    paddingHorizontal: space.ladle,
    paddingVertical: space.dash,
  },
});
