/** An order that is unfinished in the backup may have been collected since, and be in a shortfall. */
import { heldMinorOf } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import type { Pause } from '../bank/index.ts';
import { openCase } from '../cases/index.ts';

/** Gives those at these wallets' stalls, each with a case that keeps the operator from collecting it. */
export async function flagUnfinishedOrders(tx: Tx, walletIds: string[], pause?: Pause) {
  if (!pause) {
    return [];
  }
  const orders = await tx.db
    .selectFrom('orders')
    .select(['id', 'merchantName', 'status', 'totalMinor', 'refundedMinor'])
    .where('merchantWalletId', '=', anyOf(walletIds))
    .where('status', 'in', ['accepted', 'ready'])
    .where(
      sql<boolean>`exists (select from ledger_entries
        where transfer = 'order:' || orders.id || ':hold' and seq <= ${pause.lastRestoredAtSeq})`,
    )
    .orderBy('seq')
    .execute();
  for (const { id } of orders) {
    await openCase(tx, {
      occasion: `order:${id}:made-good`,
      kind: 'recovery',
      summary:
        'This order was unfinished in the backup, and its sale may be in a shortfall that was made good. If it was handed over before the restore, "refund" it. If not, resolve this case.',
      orderId: id,
    });
  }
  return orders.map(order => {
    const { id, merchantName, totalMinor } = order;
    return { id, merchantName, totalMinor, heldMinor: heldMinorOf(order) };
  });
}
