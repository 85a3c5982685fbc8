import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/shared/services/connectivity';
import { layout, space } from '@/view/assets/styles';
import { Button, Text } from '@/view/elements';

interface Props extends PropsWithChildren {
  title: string;
  choices: readonly number[];
  labelOf: (minutes: number) => string;
  disabled: boolean;
  onChoose: (minutes: number) => void;
}

/** Lengths of time, three to a row, each of which acts at one tap. */
export function MinuteChoices({ title, choices, labelOf, disabled, onChoose, children }: Props) {
  const online = useOnline();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {children}
      <View style={layout.wrap}>
        {choices.map(minutes => (
          <Button
            key={minutes}
            label={labelOf(minutes)}
            variant="outlined"
            disabled={disabled || !online}
            onPress={() => onChoose(minutes)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.dash },
  choice: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 0 },
});
