import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToConfirm, withdrawQuestion } from './askToConfirm';

interface Form {
  unsaved: boolean;
  /** How far saving has got, from `describeSaved`. */
  progress: string | undefined;
  done: boolean;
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
export function useFormExit({ unsaved, progress, done }: Form) {
  const navigation = useNavigation();

  usePreventRemove((unsaved || !!progress) && !done, async ({ data }) => {
    const agreed = await askToConfirm({
      ...(progress ? halfwayQuestion(progress) : DISCARD_QUESTION),
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!done) return;
    // A slow save may end while the person is being asked about it.
    withdrawQuestion();
    navigation.goBack();
  }, [done, navigation]);
}
