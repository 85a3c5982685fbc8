import { StyleSheet, View } from 'react-native';
import { openInAnotherApp } from '@/shared/services/device/pageLinks';
import { layout, size, space } from '@/view/assets/styles';
import { showToast } from './showToast';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Link {
  label: string;
  role: 'link' | 'button';
  onPress: () => void;
}

/** Opens in the phone's browser, or in a new tab. */
export const pageLink = (label: string, url: string): Link => ({
  label,
  role: 'link',
  async onPress() {
    if (!(await openInAnotherApp(url))) showToast(`No browser opened. The page is at ${url}`);
  },
});

/** Small print at the foot of a screen. */
export function LinkRow({ links }: { links: Link[] }) {
  return (
    <View style={styles.row}>
      {links.map(({ label, role, onPress }) => (
        <Tappable key={label} role={role} onPress={() => onPress()} style={styles.link}>
          <Text variant="label" color="brand">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.bowl },
  link: { ...layout.center, minWidth: size.touch, minHeight: size.touch },
});
