import { ANSWER_WITHIN_MINUTES, type MerchantWithMenu } from '@vendor-wallet/contract';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useOnline } from '@/shared/services/connectivity';
import { Banner } from '@/view/elements';

const MEANING = `Their phone seems to be offline. If nobody answers in ${ANSWER_WITHIN_MINUTES} minutes, your money comes back.`;

/** It stops nobody from paying. Offline, the saved page cannot tell whether it still holds. */
export function OutOfTouchWarning({ merchant }: { merchant: MerchantWithMenu | undefined }) {
  const online = useOnline();
  // The footer rides on the keyboard, where a small phone needs the room for the note.
  const isTyping = useKeyboardState(keyboard => keyboard.isVisible);
  if (!online || !merchant?.outOfTouch) return null;
  return (
    <Banner
      tone="warning"
      title="They may not see your order"
      message={isTyping ? undefined : MEANING}
    />
  );
}
