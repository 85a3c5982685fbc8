import { Platform } from 'react-native';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from 'react-native-notify-kit';
import { displayNotice, inTurn } from './displayNotice';
import type { Notice } from './notifications';

/** The name of the chime among Android's raw resources. */
const CHIME = 'new_order';
const BUZZES_MS = [200, 800, 200, 800];

/** Android keeps a channel as it was first made, so another sound needs another id. */
const CHANNEL = {
  id: 'new-orders',
  name: 'New orders',
  importance: AndroidImportance.HIGH,
  sound: CHIME,
  vibrationPattern: BUZZES_MS,
} satisfies AndroidChannel;

let lastId: string | undefined;

const stop = (id: string): Promise<void> =>
  inTurn(() => notifyKit.cancelDisplayedNotification(id)).catch(() => {});

/** A notification whose sound Android itself repeats, with the screen off too. It obeys silent mode. */
export const pocketRing = {
  isSupported: Platform.OS === 'android',
  channelId: CHANNEL.id as string,

  /** Rings until it is stopped, or for `forMs`. Starting it again under one id sounds it afresh. */
  start(notice: Notice, forMs: number) {
    // An order's ring ends a test's, whose screen hears of no order while it is out of sight.
    if (notice.orderId && lastId && lastId !== notice.id) stop(lastId);
    lastId = notice.id;
    return displayNotice(notice, CHANNEL, {
      loopSound: true,
      lightUpScreen: true,
      timeoutAfter: Math.max(1, Math.ceil(forMs)),
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels.
      importance: CHANNEL.importance,
      sound: CHIME,
      vibrationPattern: BUZZES_MS,
    });
  },

  stop,
};
