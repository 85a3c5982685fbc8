import type { Tx } from '../../../platform/context.ts';
import { allowDebits, writeOffFees } from '../../fees/index.ts';
import type { MerchantRow } from '../../merchants/index.ts';
import { holdPayouts, releasePayouts } from '../../payouts/index.ts';
import { findBusiness } from '../find.ts';
import { money, needed, type Change, type Plan } from './plan.ts';

const toBusiness =
  (
    apply: (tx: Tx, merchant: MerchantRow, externalRef: string) => Promise<string>,
    more?: Partial<Plan>,
  ): Change =>
  async (tx, { subject }) => {
    const merchant = await findBusiness(tx, subject);
    return {
      subject: `user ${merchant.userId}`,
      about: { userId: merchant.userId },
      apply: externalRef => apply(tx, merchant, externalRef),
      ...more,
    };
  };

export const hold = toBusiness(async (tx, { id, name }, externalRef) => {
  needed(await holdPayouts(tx, id, externalRef), 'These payouts are on hold already.');
  return `Hold the payouts of ${name}.`;
});

export const release = toBusiness(async (tx, { id, name }) => {
  needed(await releasePayouts(tx, id), 'These payouts are not on hold.');
  return `Release the payouts of ${name}.`;
});

export const unblockDebits = toBusiness(async (tx, { id, name }) => {
  needed(await allowDebits(tx, id), 'This merchant may pay by debit already.');
  return `Let ${name} pay fees by debit again.`;
});

export const writeOff = toBusiness(
  async (tx, { id, name }, externalRef) => {
    const amountMinor = await writeOffFees(tx, id, externalRef);
    needed(amountMinor, 'This merchant owes nothing.');
    return `Write off ${money(tx, amountMinor)} of fees owed by ${name}.`;
  },
  { particulars: [] },
);
