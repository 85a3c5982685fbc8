import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { layout, palettes, radius, space } from '@/view/assets/styles';
import { NightGround } from './NightGround';
import { FIELD_CLEARANCE_DP } from './Screen';
import { Text } from './Text';
import { TopBar } from './TopBar';

/** A longer title, such as a market's name may be, can fill more than two lines of a small phone. */
const SHORT_TITLE_LENGTH = 30;

/** On a shorter screen the emblem would push the buttons out of sight. */
const TITLES = {
  short: { variant: 'display', emblemNeedsDp: 640 },
  long: { variant: 'title', emblemNeedsDp: 760 },
} as const;

interface Progress {
  step: number;
  of: number;
}

interface Props extends PropsWithChildren {
  /** The picture above the title, such as an `IconDisc` of size 80. */
  emblem?: ReactNode;
  title: string;
  message: string;
  progress?: Progress;
  /** Buttons, at the bottom of the page. */
  footer?: ReactNode;
}

/** The page for one question or greeting. It is dark in both schemes, as is all that it holds. */
export function NightScreen({ emblem, title, message, progress, footer, children }: Props) {
  const { variant, emblemNeedsDp } = TITLES[title.length > SHORT_TITLE_LENGTH ? 'long' : 'short'];
  const hasRoom = useWindowDimensions().height >= emblemNeedsDp;
  return (
    <NightGround>
      <TopBar title={title}>{progress && <ProgressDots {...progress} />}</TopBar>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE_DP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.grow}
      >
        <View style={styles.column}>
          <View style={styles.body}>
            {hasRoom && !!emblem && <View style={layout.center}>{emblem}</View>}
            <View style={styles.group}>
              <Text role="heading" variant={variant} align="center">
                {title}
              </Text>
              <Text color="muted" align="center">
                {message}
              </Text>
            </View>
            {children}
          </View>
          <View style={styles.group}>{footer}</View>
        </View>
      </KeyboardAwareScrollView>
    </NightGround>
  );
}

function ProgressDots({ step, of }: Progress) {
  return (
    <View accessible role="img" aria-label={`Step ${step} of ${of}`} style={layout.wrap}>
      {Array.from({ length: of }, (_, index) => (
        <View key={index} style={[styles.step, index + 1 === step && styles.currentStep]} />
      ))}
    </View>
  );
}

const night = palettes.dark;

const styles = StyleSheet.create({
  column: {
    ...layout.column,
    flexGrow: 1,
    maxWidth: 460,
    paddingHorizontal: space.bowl,
    paddingBottom: space.cup,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.bowl, paddingBottom: space.bowl },
  group: { gap: space.dash },
  step: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: night.border },
  currentStep: { width: 22, backgroundColor: night.accent },
});
