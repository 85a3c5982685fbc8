/** Which order a tapped notification is about, whether the app was in front, hidden or closed. */
import notifyKit, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import { v4 as uuid } from 'uuid';
import { store } from '@/shared/redux/store';

type Listener = (orderId: string) => void;

const currentUserId = () => store.getState().session.user?.id;

/** What a notification must carry for a tap on it to open the order. */
export function tapDataOf(orderId: string | undefined): Notification['data'] {
  const userId = currentUserId();
  return orderId && userId ? { orderId, userId, stamp: uuid() } : {};
}

const listeners = new Set<Listener>();
const heardStamps = new Set<unknown>();
let waiting: Notification['data'];

function passOn() {
  if (!waiting || listeners.size === 0) return;
  const { orderId, userId } = waiting;
  waiting = undefined;
  if (typeof orderId === 'string' && userId === currentUserId()) {
    listeners.forEach(listener => listener(orderId));
  }
}

function hear({ data }: Notification) {
  heardStamps.add(data?.stamp);
  waiting = data;
  passOn();
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification) hear(detail.notification);
}

notifyKit.onForegroundEvent(onEvent);
notifyKit.onBackgroundEvent(onEvent);

/** Android names the last notification tapped as the one that opened the app, heard or not. */
async function hearOpeningTap() {
  const { notification } = (await notifyKit.getInitialNotification()) ?? {};
  if (notification && !heardStamps.has(notification.data?.stamp)) hear(notification);
}

export function onTap(listener: Listener): () => void {
  listeners.add(listener);
  passOn();
  hearOpeningTap().catch(() => {});
  return () => void listeners.delete(listener);
}
