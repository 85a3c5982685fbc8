import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAskBeforeUnload } from '@/shared/services/device/browserTab';
import { askToConfirm, isAsking, withdrawQuestion } from './askToConfirm';

interface Form {
  unsaved: boolean;
  /** How far saving has got, from `describeSaved`. */
  progress: string | undefined;
  done: boolean;
  onDiscard?: () => void;
}

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you changed here has not been saved.',
  confirmLabel: 'Discard changes',
};

const halfwayQuestion = (progress: string) => ({
  title: 'Leave without finishing?',
  message: `${progress} Whatever is not saved will be lost.`,
  confirmLabel: 'Leave anyway',
});

/** Goes back once a form is `done`. Until then, any way of leaving unfinished work asks first. */
export function useFormExit({ unsaved, progress, done, onDiscard }: Form) {
  const navigation = useNavigation();
  const isUnfinished = (unsaved || !!progress) && !done;

  useAskBeforeUnload(isUnfinished);
  usePreventRemove(isUnfinished, async ({ data }) => {
    if (isAsking()) return;
    const agreed = await askToConfirm({
      ...(progress ? halfwayQuestion(progress) : DISCARD_QUESTION),
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (agreed) onDiscard?.();
    // The library cannot undo a browser's Back to an entry from before a reload. Any change of
    // state has it write this screen's address again.
    navigation.dispatch(agreed ? data.action : CommonActions.setParams({}));
  });

  useEffect(() => {
    if (!done) return;
    // A slow save may end while the person is being asked about it.
    withdrawQuestion();
    navigation.goBack();
  }, [done, navigation]);
}
