import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastOptions } from 'react-native-root-toast';
import { onSignInChange } from '@/shared/services/signInScope';
import { palettes, radius, shadow, size, space, typeScale } from '@/view/assets/styles';

const READING_MS = Toast.durations.LONG;
const MAX_MESSAGES = 3;

/** Over the header's title and between its buttons, clear of the main action under the thumb. */
const LOOK: ToastOptions = {
  position: space.dash,
  duration: READING_MS,
  opacity: 1,
  shadow: false,
  backgroundColor: palettes.light.card,
  textColor: palettes.light.text,
  textStyle: typeScale.label,
  containerStyle: {
    maxWidth: 300,
    marginHorizontal: space.cup + size.touch,
    padding: space.spoon,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
};

let toast: unknown;
let unread: { message: string; untilMs: number }[] = [];

onSignInChange(() => {
  unread = [];
  if (toast) Toast.hide(toast);
});

/**
 * Tells of a success or of news, beneath any message that has not had its time to be read. A failure
 * needs a banner, which stays.
 */
export function showToast(message: string) {
  const nowMs = Date.now();
  unread = unread
    .filter(earlier => earlier.untilMs > nowMs && earlier.message !== message)
    .concat({ message, untilMs: nowMs + READING_MS })
    .slice(-MAX_MESSAGES);
  if (toast) Toast.hide(toast);
  toast = Toast.show(unread.map(line => line.message).join('\n'), LOOK);
  AccessibilityInfo.announceForAccessibility(message);
}
