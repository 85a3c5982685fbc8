import type * as Phone from './notifications';

// Safari on an iPhone has no Notification at all.
const isSupported = 'Notification' in window;

const isAllowed = () => isSupported && Notification.permission === 'granted';

const onShow = new Set<Notification>();
const tapListeners = new Set<(orderId: string) => void>();

export const notifications: typeof Phone.notifications = {
  hasPermission: async () => isAllowed(),

  async requestPermission() {
    const isGranted = isSupported && (await Notification.requestPermission()) === 'granted';
    return isGranted ? 'granted' : 'denied';
  },

  async show({ id, title, body, orderId }) {
    if (!isAllowed()) {
      return 'denied';
    }
    try {
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener('click', () => {
        window.focus();
        if (orderId) tapListeners.forEach(listener => listener(orderId));
      });
      notification.addEventListener('close', () => onShow.delete(notification));
      onShow.add(notification);
      return 'shown';
    } catch {
      // Chrome on Android lets only a service worker show one.
      return 'failed';
    }
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  dismissAll: async () => onShow.forEach(notification => notification.close()),
};
