import { bankReferenceOf } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import { found, invalidField } from '../../platform/refusal.ts';
import { compact } from './details/tidy.ts';
import { expandId } from './files/spelling.ts';
import type { BankTransferRow } from './tables.ts';

/** Reads a reference or an id, as someone copies either from a bank's notice. */
export function readReference(typed: string) {
  // Neither has an O, I or L.
  const text = compact(typed).replaceAll('O', '0').replace(/[IL]/g, '1');
  const [, start, whole] = /^(?:[PD]([\dA-F]{14})|([\dA-F]{32}))$/.exec(text) ?? [];
  const known = start ?? whole;
  if (!known) {
    throw invalidField(
      'transfer',
      'Give its reference, which is a P or D and 14 more characters, or its id.',
    );
  }
  return {
    firstId: expandId(known.padEnd(32, '0')),
    lastId: expandId(known.padEnd(32, 'F')),
    /** Of a transfer whose id lies between those. */
    fits: (transfer: Pick<BankTransferRow, 'id' | 'kind'>) =>
      Boolean(whole) || bankReferenceOf(transfer) === text,
  };
}

export async function findByReference({ db }: Context, typed: string): Promise<BankTransferRow> {
  const { firstId, lastId, fits } = readReference(typed);
  const inRange = await db
    .selectFrom('bankTransfers')
    .selectAll()
    .where(eb => eb.between('id', firstId, lastId))
    .execute();
  const fitting = inRange.filter(fits);
  if (fitting.length > 1) {
    const ids = fitting.map(transfer => transfer.id).join(' or ');
    throw invalidField('transfer', `More than one has that reference. Give the id: ${ids}.`);
  }
  return found(fitting[0], 'payout or debit');
}
