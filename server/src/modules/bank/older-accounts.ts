/** Release 0.1.0 linked almost anything, so each of its accounts is checked once. */
import { sql } from 'kysely';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { tableOf, waitingForLocks } from '../../platform/database/index.ts';
import { lockMerchant } from '../merchants/index.ts';
import { queueNotices } from '../notices/index.ts';
import { openAccount, sealAccount, unlinkAccount } from './accounts.ts';
import { maskedReferenceOf, type BankAccount } from './details/account.ts';

const BATCH_SIZE = 1000;

const NIL_ID = '00000000-0000-0000-0000-000000000000';

async function carryOver(tx: Tx, passed: { id: string; account: BankAccount }[]) {
  const rows = passed.map(({ id, account }) => ({
    id,
    hex: sealAccount(tx, account).toString('hex'),
    masked: maskedReferenceOf(account),
  }));
  await sql`
    with carried as (
      update payout_accounts set sealed = decode(hex, 'hex'), masked_reference = masked
      from ${tableOf(rows, 'id uuid, hex text, masked text')} passed
      where payout_accounts.id = passed.id
      returning passed.id, merchant_id, masked
    )
    update bank_transfers set masked_reference = masked
    from carried join merchants on merchants.id = merchant_id
    where bank_transfers.wallet_id = merchants.wallet_id and account_id = carried.id`.execute(
    tx.db,
  );
}

async function unlinkIfStillLinked(tx: Tx, merchantId: string, accountId: string) {
  const merchant = await lockMerchant(tx, { id: merchantId });
  if (merchant?.payoutAccountId === accountId) {
    await unlinkAccount(tx, merchantId, 'details_invalid');
    const content = { kind: 'account_invalid', endedAutoDebit: merchant.autoDebit } as const;
    await queueNotices(tx, [{ userId: merchant.userId, content }]);
  }
}

async function checkBatch(tx: Tx, afterMerchantId: string) {
  // Servers that start together take turns, and each sees what the other has done.
  await sql`select pg_advisory_xact_lock(hashtextextended('older accounts', 0))`.execute(tx.db);
  const rows = await tx.db
    .selectFrom('payoutAccounts')
    .select(['id', 'merchantId', 'sealed'])
    .where('maskedReference', 'is', null)
    .where('merchantId', '>', afterMerchantId)
    .orderBy('merchantId')
    .limit(BATCH_SIZE)
    .execute();
  const passed = [];
  for (const { id, merchantId, sealed } of rows) {
    const account = openAccount(tx, sealed);
    if (account) {
      passed.push({ id, account });
    } else {
      await unlinkIfStillLinked(tx, merchantId, id);
    }
  }
  await carryOver(tx, passed);
  return {
    last: rows.at(-1)?.merchantId,
    kept: passed.length,
    unlinked: rows.length - passed.length,
  };
}

/** Runs before the server listens, so that it pays to and debits no unchecked account. */
export async function checkOlderAccounts(ctx: Context): Promise<void> {
  let after = NIL_ID;
  for (;;) {
    const { last, ...counts } = await transact(ctx, tx =>
      waitingForLocks(tx.db, () => checkBatch(tx, after)),
    );
    if (!last) {
      return;
    }
    ctx.log.info(counts, 'checked payout accounts of release 0.1.0');
    after = last;
  }
}
