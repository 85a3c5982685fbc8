import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askToConfirm } from './askToConfirm';

/** Goes back once a form is `done`. Until then, any way of leaving `unsaved` changes asks first. */
export function useFormExit({ unsaved, done }: { unsaved: boolean; done: boolean }) {
  const navigation = useNavigation();

  usePreventRemove(unsaved && !done, async ({ data }) => {
    const agreed = await askToConfirm({
      title: 'Discard your changes?',
      message: 'What you changed here has not been saved.',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);
}
