import { Platform } from 'react-native';
import notifyKit, {
  AuthorizationStatus,
  type AndroidChannel,
  type NotificationAndroid,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { onSignInChange } from '@/shared/services/signInScope';
import type { Notice } from './notifications';
import { tapDataOf } from './notificationTaps';

export function isAllowed({ authorizationStatus }: NotificationSettings) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** The library reads text as HTML on Android, and a notice may hold a user's own words. */
function asPlainText(text: string) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** The library works on several threads, where taking a notice back could overtake showing it. */
export function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(step);
  lastTurn = turn.catch(() => {});
  return turn;
}

let signIn = Symbol();

onSignInChange(() => (signIn = Symbol()));

/** Never prompts, and shows nothing once its sign-in is over. */
export function displayNotice(
  { id, title, body, orderId }: Notice,
  channel: AndroidChannel,
  android?: NotificationAndroid,
): Promise<'shown' | 'denied' | 'failed'> {
  const ownSignIn = signIn;
  return inTurn(async () => {
    if (!isAllowed(await notifyKit.getNotificationSettings())) return 'denied';
    const channelId = await notifyKit.createChannel(channel);
    if (signIn !== ownSignIn) return 'failed';
    await notifyKit.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: tapDataOf(orderId),
      android: { channelId, smallIcon: 'ic_notification', ...android },
      ios: { sound: 'default' },
    });
    return 'shown';
  }).catch(() => 'failed' as const);
}
