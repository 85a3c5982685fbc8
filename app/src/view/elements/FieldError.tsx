import AlertIcon from 'lucide-static/icons/circle-alert.svg';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { Icon } from './Icon';
import { Text } from './Text';
import { useSpokenOnIos } from './useSpokenOnIos';

/** What is wrong with the control above it. Draws nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  useSpokenOnIos(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.line}>
      <Icon icon={AlertIcon} size={18} color="danger" />
      <Text variant="caption" color="danger" style={layout.shrink}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.dash } });
