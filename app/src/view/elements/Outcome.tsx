import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { layout, space, useColors, type Tone } from '@/view/assets/styles';
import { IconDisc, type Glyph } from './Icon';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

export interface OutcomeProps {
  icon: Glyph;
  tone: Tone;
  headline: string;
  status: string;
  message?: string;
  /** Spins beside the status, while an answer is awaited. */
  busy?: boolean;
}

/** Where a sum of money stands, large and centred at the top of a sheet. */
export function Outcome({ icon, tone, headline, status, message, busy }: OutcomeProps) {
  const colors = useColors();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.outcome}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text variant="display" align="center">
        {headline}
      </Text>
      <View style={[layout.wrap, layout.center]}>
        <StatusPill label={status} tone={tone} />
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      </View>
      {!!message && (
        <Text variant="detail" color="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.spoon, paddingBottom: space.dash },
  message: { width: '100%', maxWidth: 320 },
});
