/** The ledger transfers of a fee. Their names follow from its row, so an audit can find each one. */
import { legsOf, type Transfer } from '../ledger/index.ts';
import type { FeeRow } from './tables.ts';

type Fee = Pick<FeeRow, 'merchantId' | 'date' | 'amountMinor' | 'reversals'>;

const INCOME = { account: 'fee_income' } as const;

// The date comes first, so that a night's entries lie together in the ledger's index.
const nameOf = (fee: Fee) => `fee:${fee.date}:${fee.merchantId}:${fee.reversals}`;

/** The date of the fee that a transfer with this name moved, if it moved one. */
export const feeDateOf = (transfer: string) => /^fee:([^:]+)/.exec(transfer)?.[1] ?? null;

export const feePayment = (fee: Fee, walletId: string): Transfer => ({
  name: nameOf(fee),
  type: 'daily_fee',
  reason: { code: 'fee_paid', date: fee.date },
  legs: legsOf(fee.amountMinor, { from: { walletId }, to: INCOME }),
});

export const feeReversal = (fee: Fee, walletId: string, externalRef: string): Transfer => ({
  name: `${nameOf(fee)}:reversed`,
  type: 'refund',
  reason: { code: 'fee_owed_again', date: fee.date },
  legs: legsOf(fee.amountMinor, { from: INCOME, to: { walletId } }),
  externalRef,
});

export const feeWriteOff = (fee: Fee, externalRef: string): Transfer => ({
  name: `${nameOf(fee)}:written-off`,
  type: 'refund',
  reason: { code: 'fee_written_off', date: fee.date },
  legs: legsOf(fee.amountMinor, { from: { account: 'losses' }, to: INCOME }),
  externalRef,
});
