import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '@/view/assets/styles';
import { Button, type Action } from './Button';
import { Text } from './Text';

/** One named part of a sheet that has several. */
export function SheetSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="overline" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Short choices, three to a row, each of which acts at one tap. */
export function Choices({ choices }: { choices: (Action & { 'aria-label'?: string })[] }) {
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
