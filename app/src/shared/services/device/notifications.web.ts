import { withinSignIn } from '@/shared/services/signInScope';
import { browserStorage } from './browserStorage.web';
import type * as Phone from './notifications';
import { otherTabs } from './otherTabs';

// Safari on an iPhone has no Notification until the app is on the home screen.
const isSupported = 'Notification' in window;

const isAllowed = () => isSupported && Notification.permission === 'granted';

const SHOWING = { name: 'notification', limitMs: 5000 };
const LOOK = { icon: '/icons/192.png', badge: '/icons/badge.png' };

const onShow = new Set<Notification>();
const tapListeners = new Set<(orderId: string) => void>();

function tellOfTap(orderId: string | undefined) {
  if (orderId) tapListeners.forEach(listener => listener(orderId));
}

// A page that is not served securely has no `serviceWorker`.
navigator.serviceWorker?.addEventListener('message', ({ data }) => tellOfTap(data.tappedOrderId));

async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration();
  return registration?.active ? registration : undefined;
}

/** A tap comes back to this very tab. Chrome on Android throws, as it lets only a worker show one. */
async function showFromPage({ id, title, body, orderId }: Phone.Notice) {
  const notification = new Notification(title, { ...LOOK, body, tag: id });
  notification.addEventListener('click', () => {
    window.focus();
    tellOfTap(orderId);
  });
  notification.addEventListener('close', () => onShow.delete(notification));
  onShow.add(notification);
}

/** Every tab hears the same news, so only the first to hear it tells it. */
const showFromWorker = ({ id, title, body, orderId }: Phone.Notice) =>
  otherTabs.inTurn(SHOWING, async () => {
    const worker = await withinSignIn(activeWorker());
    if (!worker) throw new Error('There is no service worker.');
    const shown = await withinSignIn(worker.getNotifications({ tag: id }));
    if (orderId && shown.some(other => other.title === title && other.body === body)) return;
    // Without `renotify`, "ready" would replace "accepted" in silence.
    const options = { ...LOOK, body, tag: id, renotify: true, data: { orderId } };
    await worker.showNotification(title, options);
  });

export const notifications: typeof Phone.notifications = {
  async requestPermission() {
    const isGranted = isSupported && (await Notification.requestPermission()) === 'granted';
    return isGranted ? 'granted' : 'denied';
  },

  async show(notice) {
    if (!isAllowed()) return 'denied';
    // Where each tab has a person of its own, the worker would not know whose a tap is.
    const [first, second] = browserStorage.sharedId()
      ? [showFromWorker, showFromPage]
      : [showFromPage, showFromWorker];
    try {
      await first(notice).catch(() => second(notice));
      return 'shown';
    } catch {
      return 'failed';
    }
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  async dismissAll() {
    onShow.forEach(notification => notification.close());
    const shown = await activeWorker()
      .then(worker => worker?.getNotifications())
      .catch(() => []);
    shown?.forEach(notification => notification.close());
  },
};
