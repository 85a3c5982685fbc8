import { Platform } from 'react-native';
import notifyKit, { AuthorizationStatus } from 'react-native-notify-kit';
import validateChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel.js';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification.js';
import { notifications } from '@/shared/services/device/notifications';
import { forgetSignIn } from '@/shared/services/signIn';

const notice = { id: 'order-1', title: 'New order', body: '<b>Fish & chips' };

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
])('permission %s is %s', async (status, answer) => {
  notifyKit.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifications.requestPermission()).toBe(answer);
});

test.each([
  ['ios', '<b>Fish & chips'],
  ['android', '&lt;b>Fish &amp; chips'],
])("on %s a notice passes the library's own checks and its text stays text", async (os, body) => {
  Platform.OS = os;
  expect(await notifications.show(notice)).toBe('shown');

  const channel = validateChannel(notifyKit.createChannel.mock.lastCall[0]);
  const [sent] = notifyKit.displayNotification.mock.lastCall;
  expect(validateNotification(sent)).toMatchObject({ ...notice, body });
  expect(sent.android.channelId).toBe(channel.id);
});

test.each(['DENIED', 'NOT_DETERMINED'])('%s shows nothing and does not prompt', async status => {
  notifyKit.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifications.show(notice)).toBe('denied');
  expect(notifyKit.displayNotification).not.toHaveBeenCalled();
  expect(notifyKit.requestPermission).not.toHaveBeenCalled();
});

test('signing out takes back what is on show, and stops a notice that is on its way', async () => {
  notifications.show(notice);
  await forgetSignIn();
  await new Promise(setImmediate);
  expect(notifyKit.cancelDisplayedNotifications).toHaveBeenCalledWith();
  expect(notifyKit.displayNotification).not.toHaveBeenCalled();
});

test('a notice that the system rejects has failed', async () => {
  notifyKit.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));
  expect(await notifications.show(notice)).toBe('failed');
});
