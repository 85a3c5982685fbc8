import { Platform } from 'react-native';
import notifyKit, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { withinSignIn } from '@/shared/services/signInScope';

export interface Notice {
  /** A notice replaces an earlier one with the same id, so an order's id suits. */
  id: string;
  title: string;
  body: string;
}

const CHANNEL = {
  id: 'orders',
  name: 'Orders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// A tap only has to open the app, which needs no code, but the library insists on a handler.
notifyKit.onBackgroundEvent(async () => {});

/** Notifications that the running app raises itself. Nothing arrives while it is closed. */
export const notifications = {
  /** Never prompts. */
  hasPermission: (): Promise<boolean> =>
    notifyKit.getNotificationSettings().then(isAllowed, () => false),

  /** Prompts when the system still allows a prompt, and otherwise gives the standing answer. */
  async requestPermission(): Promise<'granted' | 'denied'> {
    return (await notifyKit.requestPermission().then(isAllowed, () => false))
      ? 'granted'
      : 'denied';
  },

  /** Never prompts. */
  async show({ id, title, body }: Notice): Promise<'shown' | 'denied' | 'failed'> {
    try {
      if (!isAllowed(await withinSignIn(notifyKit.getNotificationSettings()))) {
        return 'denied';
      }
      const channelId = await withinSignIn(notifyKit.createChannel(CHANNEL));
      await notifyKit.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        android: { channelId, smallIcon: 'ic_notification' },
        ios: { sound: 'default' },
      });
      return 'shown';
    } catch {
      return 'failed';
    }
  },

  /** Takes back those that are still on show. */
  dismissAll: (): Promise<void> => notifyKit.cancelDisplayedNotifications().catch(() => {}),
};

function isAllowed({ authorizationStatus }: NotificationSettings) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** The library reads text as HTML on Android, and a notice may hold a user's own words. */
function asPlainText(text: string) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
