import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-root-toast';
import { palettes, radius, shadow, space, typeScale } from '../assets/styles';

/** Clear of the tab bar and of a sticky footer. */
const ABOVE_BOTTOM_DP = 96;

let showing: unknown;

/** Confirms something that went well. A failure needs a banner, which stays until it is read. */
export function showToast(message: string) {
  if (showing) Toast.hide(showing);
  AccessibilityInfo.announceForAccessibility(message);
  showing = Toast.show(message, {
    position: -ABOVE_BOTTOM_DP,
    duration: Toast.durations.LONG,
    opacity: 1,
    shadow: false,
    backgroundColor: palettes.light.navy,
    textColor: palettes.light.onNavy,
    textStyle: typeScale.label,
    containerStyle: {
      maxWidth: 360,
      paddingHorizontal: space.xl,
      paddingVertical: space.md,
      borderRadius: radius.xl,
      boxShadow: shadow.floating,
    },
  });
}
