import type { Merchant } from '@vendor-wallet/contract';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { Button, ErrorBanner, Text } from '@/view/elements';

export interface SectionProps {
  merchant: Merchant;
  onDone: () => void;
}

interface Props extends PropsWithChildren {
  title: string;
  error: unknown;
}

/** One part of the Open card's sheet. */
export function Section({ title, error, children }: Props) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {children}
      <ErrorBanner error={error} />
    </View>
  );
}

interface ChoicesProps {
  choices: { label: string; 'aria-label': string; disabled: boolean; onPress: () => void }[];
}

/** Buttons that share a line. */
export function Choices({ choices }: ChoicesProps) {
  return (
    <View style={layout.wrap}>
      {choices.map(choice => (
        <Button key={choice.label} {...choice} variant="outlined" style={styles.choice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.dash },
  choice: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 0 },
});
