import { routes } from '@vendor-wallet/contract';
import { onTestFinished } from 'vitest';
import { startMarket } from '../../server/test/support/market.ts';
import { openApp, tap } from './browser.ts';
import { pair } from './ordering.ts';

/** Noon on a Friday in Austin. */
const FRIDAY_NOON = '2027-06-04T12:00:00-05:00';

/** `13:50` of that Friday. */
export const friday = time => new Date(FRIDAY_NOON.replace('12:00', time)).toISOString();

/** A stall that serves lunch and stays up late, with its owner's phone, on a clock of their own. */
export async function lunchStall(profile = {}, device = {}) {
  const market = await startMarket({ at: FRIDAY_NOON });
  onTestFinished(() => market.close());
  const hours = { fri: ['11:00', '14:00', '18:00', '02:00'] };
  const people = await pair(market, { hours, ...profile });
  const openPhone = () => openApp(market, { as: people.merchant, ...device });
  return { market, people, ...people, openPhone };
}

export const openSwitch = page => page.getByRole('switch', { name: 'Open for orders' });

export const adjust = page => tap(page, 'Adjust pause, times and place');

export const readStall = merchant =>
  merchant.call(routes.getMerchant, { params: { id: merchant.profile.id } });
