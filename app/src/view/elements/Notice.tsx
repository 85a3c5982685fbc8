import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, type Tone } from '@/view/assets/styles';
import { Button, type Action } from './Button';
import { IconDisc, type Glyph } from './Icon';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

/** Stands where content would be, when there is none or it could not be had. */
export function Notice({ icon, tone, title, message, action, children }: Props) {
  return (
    <View style={styles.notice}>
      <IconDisc icon={icon} tone={tone} size={96} />
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text variant="detail" color="muted" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.center,
    flexGrow: 1,
    gap: space.cup,
    paddingHorizontal: space.ladle,
    paddingVertical: space.pot,
  },
  words: { width: '100%', maxWidth: 320, gap: space.dash },
  action: { minWidth: 180 },
});
