import { USD } from '@/view/features/Order/test/samples';
import { whyNoPayout } from './whyNoPayout';

const ABLE = { account: {}, payoutsHeld: false, balanceMinor: 1000, owedMinor: 0, currency: USD };
const SHORT = { ...ABLE, balanceMinor: 999 };
const OWING = { ...SHORT, owedMinor: 100 };
const UNLINKED = { ...OWING, account: null };
const PAUSED = { ...UNLINKED, paused: true };
const HELD = { ...PAUSED, payoutsHeld: true, supportEmail: 'help@example.com' };

test.each([
  [null, ABLE],
  ['Payouts start at $10.00. You need $0.01 more.', SHORT],
  ['Pay the fees that you owe first.', OWING],
  ['Link a payout account to get paid.', UNLINKED],
  ['Bank transfers are paused while we check our records. Your balance is safe.', PAUSED],
  [
    'Payouts are on hold while we look into your account. Your balance is safe. For help, write to help@example.com.',
    HELD,
  ],
])('each further blocker shows before the others: %s', (message, finances) => {
  expect(whyNoPayout(finances, true)).toBe(message);
});
