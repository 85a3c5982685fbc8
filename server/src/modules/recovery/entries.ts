import type { FiledTransfer } from '../bank/index.ts';
import { legsOf, type Side, type Transfer } from '../ledger/index.ts';

const BANK = { account: 'bank' } as const;

/** The entries that the transfer had before the restore, under the same name. */
export function entryOf({ id, kind, amountMinor }: FiledTransfer, ours: Side): Transfer {
  const name = `${kind}:${id}`;
  const isPayout = kind === 'payout';
  return {
    name,
    type: isPayout ? 'payout' : 'topup',
    reason: { code: kind },
    legs: legsOf(amountMinor, isPayout ? { from: ours, to: BANK } : { from: BANK, to: ours }),
    externalRef: name,
  };
}

export function returnEntryOf(transfer: FiledTransfer, ours: Side, externalRef: string): Transfer {
  const { id, kind, amountMinor } = transfer;
  const sides = kind === 'payout' ? { from: BANK, to: ours } : { from: ours, to: BANK };
  return {
    name: `${kind}:${id}:returned`,
    type: 'refund',
    reason: { code: `${kind}_returned` },
    legs: legsOf(amountMinor, sides),
    externalRef,
  };
}
