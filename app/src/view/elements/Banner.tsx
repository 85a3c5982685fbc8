import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import DoneIcon from 'lucide-static/icons/circle-check.svg';
import InfoIcon from 'lucide-static/icons/info.svg';
import WarningIcon from 'lucide-static/icons/triangle-alert.svg';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/shared/services/api';
import { layout, radius, space, useColors, type Tone } from '@/view/assets/styles';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useSpokenOnIos } from './useSpokenOnIos';

const ICONS: Partial<Record<Tone, Glyph>> = {
  success: DoneIcon,
  warning: WarningIcon,
  danger: AlertIcon,
};

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: Glyph;
  action?: Action;
}

export function Banner({ tone, title, message, icon = ICONS[tone] ?? InfoIcon, action }: Props) {
  const backgroundColor = useColors()[`${tone}Tint`];
  useSpokenOnIos(tone === 'danger' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.words}>
        <Icon icon={icon} color={tone} />
        <View style={layout.fill}>
          {!!title && (
            <Text variant="action" color={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="detail">{message}</Text>}
        </View>
      </View>
      {action && <Button {...action} size="small" style={layout.grow} />}
    </View>
  );
}

/** Says why a request failed. Draws nothing while there is no error. */
export function ErrorBanner({ error, action }: { error: unknown; action?: Action }) {
  return error ? <Banner tone="danger" message={messageOf(error)} action={action} /> : null;
}

const styles = StyleSheet.create({
  banner: { ...layout.wrap, gap: space.spoon, padding: space.spoon, borderRadius: radius.card },
  // The button sits beside the words where both fit, and fills a line of its own where not.
  words: { flexDirection: 'row', gap: space.dash, flexGrow: 1000, flexShrink: 1, flexBasis: 210 },
});
