/** How far news reaches on this device, and every promise that the app makes of it. */
import type { Role } from '@vendor-wallet/contract';
import type { AlertFacts } from '@/shared/queries/alertSetup';
import { showsNotices } from '@/shared/services/outOfSight';

/** With the screen off, only while the app is on screen, or only while the page is. */
type Reach = 'pocket' | 'app' | 'page';

export function reachOf(facts: AlertFacts, role: Role): Reach {
  if (facts.platform === 'browser') return 'page';
  const isLetThrough = facts.isSwitchedOn && showsNotices(facts, role);
  return facts.platform === 'android' && isLetThrough ? 'pocket' : 'app';
}

const RING: Record<Reach, string> = {
  pocket: 'It rings with the screen off too.',
  app: 'Keep this app on screen, or it can’t ring.',
  // A computer's hidden tab rings, but a phone's browser sleeps.
  page: 'Keep this page on screen to hear orders.',
};

/** For a merchant whose stall is open. */
export const describeRing = (facts: AlertFacts) =>
  facts.autoplay === 'untouched'
    ? 'Tap this page once, or it may not ring.'
    : RING[reachOf(facts, 'merchant')];

/** For a customer who waits for an order. It fits one line of a small phone. */
export function describeWait(facts: AlertFacts, { isListenedFor }: { isListenedFor: boolean }) {
  const reach = reachOf(facts, 'consumer');
  if (reach === 'pocket' && isListenedFor) return 'We’ll notify you, with the screen off too.';
  const stay = reach === 'page' ? 'Stay on this page' : 'Stay in this app';
  return stay + (facts.isSwitchedOn ? ', or watch your email.' : ' to see when it’s ready.');
}

const WHILE: Record<Reach, string> = {
  pocket: 'with the screen off too',
  app: 'while this app is on screen',
  page: 'while this page is open',
};

/** What the Notifications switch does, as it stands. */
export function describeSwitch(facts: AlertFacts, role: Role) {
  const isMerchant = role === 'merchant';
  if (!facts.isSwitchedOn) {
    return isMerchant
      ? 'Orders ring only on screen, with no emails.'
      : 'Order news shows only in the app, with no emails.';
  }
  const when = WHILE[reachOf(facts, role)];
  return isMerchant
    ? `New orders, ${when}. Otherwise by email, as are fees.`
    : `Order news, ${when}. Otherwise by email.`;
}
