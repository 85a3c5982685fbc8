import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { forgetFailureOf, useUnseenFailures } from '@/shared/queries/unseenFailures';
import { messageOf } from '@/shared/services/api';
import { layout, space } from '@/view/assets/styles';
import { Banner } from './Banner';

/** Tells of one failed change at a time, on whichever screen is in front. */
export function UnseenFailureBanner({ bottomInset }: { bottomInset: number }) {
  const [failure] = useUnseenFailures();
  if (!useIsFocused() || !failure) return null;
  const { name, error, isInDoubt } = failure;
  const words = isInDoubt
    ? { title: `${name} got no answer`, message: 'Check whether it was made.' }
    : { title: `${name} wasn’t made`, message: messageOf(error) };
  return (
    <View style={[layout.column, { paddingVertical: space.dash, marginBottom: bottomInset }]}>
      <Banner
        tone="danger"
        {...words}
        action={{ label: 'Dismiss', onPress: () => forgetFailureOf(name) }}
      />
    </View>
  );
}
