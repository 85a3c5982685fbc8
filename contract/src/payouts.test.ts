import { expect, test } from 'vitest';
import { payoutBlockers } from './payouts.ts';

const USD = { code: 'USD', symbol: '$', minorDigits: 2 };
const PAYABLE = { hasAccount: true, balanceMinor: 1000, owedMinor: 0, payoutsHeld: false };

test.each([
  [{}, []],
  [{ hasAccount: false }, ['no_account']],
  [{ balanceMinor: 999 }, ['below_minimum']],
  [{ owedMinor: 1500 }, ['fees_owed']],
  [{ paused: true }, ['paused']],
  [{ payoutsHeld: true, balanceMinor: 0 }, ['below_minimum', 'on_hold']],
])('with %o, a payout is stopped by %o', (trouble, blockers) => {
  expect(payoutBlockers({ ...PAYABLE, ...trouble }, USD)).toEqual(blockers);
});
