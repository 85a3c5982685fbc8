/** Sorts out the transfers that a file cannot hold, so that one of them does not stop the rest. */
import { bankReferenceOf } from '@vendor-wallet/contract';
import type { Context } from '../../../platform/context.ts';
import type { Kind, Limits } from './format.ts';
import { openLine, type SealedLine } from './lines.ts';

export interface LeftOut {
  id: string;
  kind: Kind;
  reference: string;
  amountMinor: number;
  business: string | null;
  cause: 'unreadable' | 'misfit' | 'full';
  why: string;
}

export interface Screened {
  takenIds: string[];
  /** Of those taken. */
  kinds: Kind[];
  leftOut: LeftOut[];
}

export async function screen(
  ctx: Context,
  pages: AsyncIterable<SealedLine[]>,
  { misfit, capacity = { transfers: Infinity, totalMinor: Infinity } }: Limits,
): Promise<Screened> {
  const takenIds: string[] = [];
  const leftOut: LeftOut[] = [];
  const totals = { payout: 0, debit: 0 };

  function obstacleTo(sealed: SealedLine): Pick<LeftOut, 'cause' | 'why'> | undefined {
    const line = openLine(ctx, sealed);
    if (!line) {
      return { cause: 'unreadable', why: 'Its account cannot be read, or is not a valid one.' };
    }
    const why = misfit?.(line);
    if (why) {
      return { cause: 'misfit', why };
    }
    const isFull =
      takenIds.length === capacity.transfers ||
      totals[line.kind] + line.amountMinor > capacity.totalMinor;
    return isFull ? { cause: 'full', why: 'The file is full.' } : undefined;
  }

  for await (const rows of pages) {
    for (const row of rows) {
      const { id, kind, amountMinor, business } = row;
      const obstacle = obstacleTo(row);
      if (obstacle) {
        const reference = bankReferenceOf(row);
        leftOut.push({ id, kind, reference, amountMinor, business, ...obstacle });
      } else {
        takenIds.push(id);
        totals[kind] += amountMinor;
      }
    }
  }
  const kinds = (['payout', 'debit'] as const).filter(kind => totals[kind] > 0);
  return { takenIds, kinds, leftOut };
}
