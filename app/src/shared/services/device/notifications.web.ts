import type * as Phone from './notifications';

// Safari on an iPhone has no Notification at all.
const isSupported = 'Notification' in window;

export const notifications: typeof Phone.notifications = {
  hasPermission: async () => isSupported && Notification.permission === 'granted',

  async requestPermission() {
    const isGranted = isSupported && (await Notification.requestPermission()) === 'granted';
    return isGranted ? 'granted' : 'denied';
  },

  async show({ id, title, body }) {
    if (!(await notifications.hasPermission())) {
      return 'denied';
    }
    try {
      new Notification(title, { body, tag: id }).addEventListener('click', () => window.focus());
      return 'shown';
    } catch {
      // Chrome on Android lets only a service worker show one.
      return 'failed';
    }
  },
};
