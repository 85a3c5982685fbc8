/**
 * Tells a member of their orders, by notification and by ring. It lives outside React, because
 * Android unmounts every component when the app is swiped away, while its service goes on.
 */
import type { Currency, User } from '@vendor-wallet/contract';
import { followOrderFacts, type OrderFacts } from '@/shared/queries/orderFacts';
import { saveCacheNow } from '@/shared/queries/savedCache';
import { store } from '@/shared/redux/store';
import { isInFront, isOnline, onFrontChange } from '@/shared/services/connectivity';
import { listeningService } from '@/shared/services/device/listeningService';
import { notifications } from '@/shared/services/device/notifications';
import { pocketRing } from '@/shared/services/device/pocketRing';
import { serverNow } from '@/shared/services/serverClock';
import { onSignInChange } from '@/shared/services/signInScope';
import { repeat } from '@/shared/services/timers';
import { expectsNews } from '@/view/features/Order/expectsNews';
import { trackClosing } from '@/view/features/Trading';
import { alertOfChange, alertOfClosing, type Alert } from './alerts';
import { ordersNotice, stallNotice } from './listeningNotice';
import { createRinger } from './ringer';
import { createServiceKeeper } from './serviceKeeper';
import { trackChanges } from './trackChanges';

/** Orders expire and stalls close with no hint that a phone out of signal could hear. */
const REVIEW_EVERY_MS = 1000;

const screens = new Set<(alert: Alert) => void>();
let stopWatch: (() => void) | undefined;

function endWatch() {
  stopWatch?.();
  stopWatch = undefined;
}

function endWatchIfUnneeded() {
  if (screens.size === 0 && !listeningService.isRunning()) endWatch();
}

onSignInChange(endWatch);

function startWatch(user: User, currency: Currency) {
  const changesIn = trackChanges();
  const closingNewsOf = trackClosing();
  const ringFor = createRinger();
  const keepService = createServiceKeeper();
  let state: 'idle' | 'due' | 'over' = 'idle';

  function alertsIn(facts: OrderFacts) {
    const changes = changesIn(facts);
    // The process may end with the service, and the app next be opened with no signal.
    if (changes.length > 0 && !isInFront()) saveCacheNow();
    const alerts = changes.map(change => alertOfChange(change, user.role, currency));
    const { merchant } = facts.fresh;
    const closing = merchant && closingNewsOf(merchant, { nowMs: serverNow(), online: isOnline() });
    return closing ? [...alerts, alertOfClosing(closing)] : alerts;
  }

  /** News goes first, since the service may end with it, and the process with the service. */
  function review(facts: OrderFacts) {
    const mayNotify = store.getState().session.user?.notificationsEnabled ?? false;
    for (const alert of alertsIn(facts)) {
      if (alert.notice && mayNotify) notifications.show(alert.notice);
      screens.forEach(tell => tell(alert));
    }

    const { merchant, unfinished, fresh } = facts;
    const waiting = unfinished.filter(
      ({ status, expiresAt }) => status === 'placed' && Date.parse(expiresAt) > serverNow(),
    );
    const ringsHere = pocketRing.isSupported && user.role === 'merchant' && !isInFront();
    ringFor(ringsHere && mayNotify && fresh.unfinished ? waiting : []);

    const reason =
      user.role === 'consumer'
        ? ordersNotice(
            unfinished.filter(order => expectsNews(order, serverNow())),
            currency,
          )
        : merchant && stallNotice(merchant, waiting);
    keepService(reason ?? null, facts, mayNotify).then(endWatchIfUnneeded);
  }

  /** One answer from the server may change several queries, which are then reviewed together. */
  function reviewSoon() {
    if (state !== 'idle') return;
    state = 'due';
    queueMicrotask(() => {
      if (state === 'over') return;
      state = 'idle';
      review(source.read());
    });
  }

  const source = followOrderFacts(user, reviewSoon);
  const undoings = [
    source.stop,
    onFrontChange(reviewSoon),
    repeat(() => REVIEW_EVERY_MS, reviewSoon),
  ];
  reviewSoon();

  return () => {
    state = 'over';
    undoings.forEach(undo => undo());
    ringFor([]);
    listeningService.stop();
  };
}

/** Passes alerts to the screens until its result is called. The watch may outlast that. */
export function attendOrders(user: User, currency: Currency, tell: (alert: Alert) => void) {
  screens.add(tell);
  stopWatch ??= startWatch(user, currency);
  return () => {
    screens.delete(tell);
    endWatchIfUnneeded();
  };
}
