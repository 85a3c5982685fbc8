import notifyKit, { AndroidImportance } from 'react-native-notify-kit';
import { displayNotice, inTurn, isAllowed } from './displayNotice';
import { onTap } from './notificationTaps';

export interface Notice {
  /** A notice replaces an earlier one with the same id, so an order's id suits. */
  id: string;
  title: string;
  body: string;
  /** The order that a tap opens. Without one, a tap only opens the app. */
  orderId?: string;
}

export const NEWS_CHANNEL = {
  id: 'orders',
  name: 'Orders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Notifications that the running app raises itself. Nothing arrives while it is closed. */
export const notifications = {
  /** Prompts when the system still allows a prompt, and otherwise gives the standing answer. */
  async requestPermission(): Promise<'granted' | 'denied'> {
    return (await notifyKit.requestPermission().then(isAllowed, () => false))
      ? 'granted'
      : 'denied';
  },

  /** Never prompts. */
  show: (notice: Notice) => displayNotice(notice, NEWS_CHANNEL),

  /** Tells of each tap on an order's notice, also of the one that opened the app. Returns its undoing. */
  onTap,

  /** Takes back those that are still on show. */
  dismissAll: (): Promise<void> =>
    inTurn(() => notifyKit.cancelDisplayedNotifications()).catch(() => {}),
};
