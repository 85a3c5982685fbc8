import { Modal, ScrollView, View } from 'react-native';
import RootSibling from 'react-native-root-siblings';
import { onSignInChange } from '@/shared/services/signInScope';
import { layout, radius, shadow, space, themedStyles } from '@/view/assets/styles';
import { Button } from './Button';
import { Text } from './Text';
import { useBackToClose } from './useBackToClose';
import { restartTapGuards } from './useTapGuard';

interface Question {
  title: string;
  message: string;
  /** Names what will happen, such as "Cancel order". Never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Agreeing moves money, so the second half of a double tap must not agree. */
  movesMoney?: boolean;
}

let answerOpenQuestion: ((agreed: boolean) => void) | undefined;

export const isAsking = () => !!answerOpenQuestion;

/** Closes the dialog, if there is one, as though the person had declined. */
export const withdrawQuestion = () => answerOpenQuestion?.(false);

onSignInChange(withdrawQuestion);

/** Shows a dialog and resolves to whether the person agreed. */
export function askToConfirm(question: Question): Promise<boolean> {
  // A double tap asks twice, and iOS cannot present a second modal beside the first.
  if (answerOpenQuestion) return Promise.resolve(false);
  return new Promise(resolve => {
    const dialog = new RootSibling(<Dialog {...question} onAnswer={answer} />);
    answerOpenQuestion = answer;
    function answer(agreed: boolean) {
      answerOpenQuestion = undefined;
      restartTapGuards();
      dialog.destroy();
      resolve(agreed);
    }
  });
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  movesMoney,
  onAnswer,
}: Question & { onAnswer: (agreed: boolean) => void }) {
  const styles = useStyles();
  // In a browser the modal does not hear Android's Back, which would close a sheet beneath it.
  useBackToClose(true, () => onAnswer(false));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView persistentScrollbar tabIndex={0} style={styles.words}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text color="muted" style={styles.message}>
              {message}
            </Text>
          </ScrollView>
          {/* The safe answer comes first, so that the keyboard reaches it first. */}
          <View style={styles.answers}>
            <Button label={cancelLabel} variant="quiet" onPress={() => onAnswer(false)} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'filled'}
              movesMoney={movesMoney}
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { ...layout.center, flex: 1, padding: space.bowl, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    // Clear of the status bar and the home bar.
    maxHeight: '90%',
    padding: space.bowl,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  words: { flexGrow: 0, marginBottom: space.cup },
  message: { marginTop: space.dash },
  answers: { flexDirection: 'column-reverse', gap: space.dash },
}));
