import { merchantAt } from '@/shared/utils/trading';
import { whyNoOrders } from '@/view/features/Trading/whyNoOrders';
import { describeTrading, isInterrupted } from './trading';

const at = (time: string) => `2027-06-01T${time}:00.000Z`;
const plain = (text?: string) => text?.replace(/\s/g, ' ');

const OPEN = {
  isOpen: true,
  acceptingOrders: true,
  openUntil: at('14:00'),
  pausedUntil: null,
  timeZone: 'UTC',
  menu: [{ available: true }],
};
const PAUSED = { ...OPEN, acceptingOrders: false, pausedUntil: at('12:20') };
const HIDDEN = { ...OPEN, acceptingOrders: false };
const CLOSED = { ...HIDDEN, isOpen: false, openUntil: null };

function card(merchant, time = '12:00', online = true) {
  const nowMs = Date.parse(at(time));
  return describeTrading(merchantAt(merchant, nowMs), { nowMs, online });
}

test('the switch promises orders only to a merchant that takes them and can hear them', () => {
  const promises = (merchant, online = true) =>
    card(merchant, '12:00', online).detail.includes('Customers can order');
  expect(promises(OPEN)).toBe(true);
  expect(promises(OPEN, false)).toBe(false);
  for (const merchant of [{ ...OPEN, menu: [{ available: false }] }, PAUSED, HIDDEN, CLOSED]) {
    expect(promises(merchant)).toBe(false);
  }
});

test.each([
  ['13:59', 'Open until 2:00 PM', undefined, OPEN],
  ['14:00', 'Closed', 'This vendor is closed right now.', OPEN],
  ['23:00', 'Open', undefined, { ...OPEN, openUntil: null }],
  ['12:19', 'Paused until 12:20 PM', 'This vendor has paused orders until 12:20 PM.', PAUSED],
  ['12:20', 'Open until 2:00 PM', undefined, PAUSED],
  ['14:00', 'Closed', 'This vendor is closed right now.', PAUSED],
  [
    '13:55',
    'Paused until closing',
    'This vendor is closed right now.',
    { ...PAUSED, pausedUntil: at('14:10') },
  ],
])('at %s an old copy reads “%s” to its owner, and “%s” to customers', (time, title, why, copy) => {
  expect(plain(card(copy, time).title)).toBe(title);
  expect(plain(whyNoOrders(copy, Date.parse(at(time)))?.message)).toBe(why);
});

test('a pause is not taken for unpaid fees', () => {
  expect([PAUSED, HIDDEN].map(isInterrupted)).toEqual([false, true]);
  const kinds = [PAUSED, HIDDEN].map(copy => whyNoOrders(copy, Date.parse(at('12:00')))?.kind);
  expect(kinds).toEqual(['paused', 'suspended']);
});
