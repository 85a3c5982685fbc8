import { Platform } from 'react-native';
import notifyKit, {
  AuthorizationStatus,
  type AndroidChannel,
  type NotificationAndroid,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { withinSignIn } from '@/shared/services/signInScope';
import type { Notice } from './notifications';
import { tapDataOf } from './notificationTaps';

export function isAllowed({ authorizationStatus }: NotificationSettings) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** The library reads text as HTML on Android, and a notice may hold a user's own words. */
function asPlainText(text: string) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Never prompts, and never settles once its sign-in is over. */
export async function displayNotice(
  { id, title, body, orderId }: Notice,
  channel: AndroidChannel,
  android?: NotificationAndroid,
): Promise<'shown' | 'denied' | 'failed'> {
  try {
    if (!isAllowed(await withinSignIn(notifyKit.getNotificationSettings()))) {
      return 'denied';
    }
    const channelId = await withinSignIn(notifyKit.createChannel(channel));
    await notifyKit.displayNotification({
      id,
      title: asPlainText(title),
      body: asPlainText(body),
      data: tapDataOf(orderId),
      android: { channelId, smallIcon: 'ic_notification', ...android },
      ios: { sound: 'default' },
    });
    return 'shown';
  } catch {
    return 'failed';
  }
}
