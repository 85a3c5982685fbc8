import { hint } from '../../platform/bus.ts';
import type { Tx } from '../../platform/context.ts';
import { queueNotices, type CardNotice } from '../notices/index.ts';
import type { TopUpRow } from './tables.ts';

/** Mails the payer that money has moved at a top-up's card, and has their app look again. */
export async function tellPayer(
  tx: Tx,
  { id: topUpId, userId }: TopUpRow,
  kind: CardNotice['kind'],
  amountMinor: number,
  currency = tx.settings.currency.code,
): Promise<void> {
  const at = tx.clock.now().toISOString();
  await queueNotices(tx, [{ userId, content: { kind, amountMinor, currency, topUpId, at } }]);
  hint(tx, userId, 'wallet');
}
