import type { Tx } from '../../../platform/context.ts';
import { allowDebits, holdPayouts, releasePayouts } from '../../bank/index.ts';
import { writeOffFees } from '../../fees/index.ts';
import type { MerchantRow } from '../../merchants/index.ts';
import { findMerchantOf } from '../find.ts';
import { aboutUser, money, nothingToDoUnless, type Change, type Plan } from './plan.ts';

const changeToMerchant =
  (
    apply: (tx: Tx, merchant: MerchantRow, externalRef: string) => Promise<string>,
    more?: Partial<Plan>,
  ): Change =>
  async (tx, { subject }) => {
    const merchant = await findMerchantOf(tx, subject);
    return {
      ...aboutUser(merchant.userId),
      apply: externalRef => apply(tx, merchant, externalRef),
      ...more,
    };
  };

export const hold = changeToMerchant(async (tx, { id, name }, externalRef) => {
  nothingToDoUnless(await holdPayouts(tx, id, externalRef), 'These payouts are on hold already.');
  return `Hold the payouts of ${name}.`;
});

export const release = changeToMerchant(async (tx, { id, name }) => {
  nothingToDoUnless(await releasePayouts(tx, id), 'These payouts are not on hold.');
  return `Release the payouts of ${name}.`;
});

export const unblockDebits = changeToMerchant(async (tx, { id, name }) => {
  nothingToDoUnless(await allowDebits(tx, id), 'This merchant may pay by debit already.');
  return `Let ${name} pay fees by debit again.`;
});

export const writeOff = changeToMerchant(
  async (tx, { id, name }, externalRef) => {
    const amountMinor = await writeOffFees(tx, id, externalRef);
    nothingToDoUnless(amountMinor, 'This merchant owes nothing.');
    return `Write off ${money(tx, amountMinor)} of fees owed by ${name}.`;
  },
  { repeatKey: [] },
);
