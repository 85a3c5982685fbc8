/**
 * A merchant's consent to debits. `autoDebit` is on exactly while they have an automatic mandate
 * that has not ended. Whatever changes one takes a locked merchant.
 */
import { mandateWords, type Creditor, type MandateScope } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/index.ts';
import type { Settings } from '../../platform/settings.ts';
import { setAutoDebit, type MerchantRow } from '../merchants/index.ts';
import { compact } from './details/tidy.ts';

export const creditorOf = ({ originator, marketName }: Settings): Creditor => ({
  name: originator.COMPANY_NAME ?? marketName,
  id: originator.SEPA_CREDITOR_ID ? compact(originator.SEPA_CREDITOR_ID) : null,
});

/** What a debit rests on, and where it goes. */
export interface DebitSource {
  mandateId: string;
  accountId: string;
  sealedAccount: Buffer;
  maskedReference: string | null;
}

/** Gives the mandate's id. */
export async function storeMandate(
  tx: Tx,
  merchant: MerchantRow,
  { accountId, maskedReference }: { accountId: string; maskedReference: string },
  scope: MandateScope,
): Promise<string> {
  const { currency } = tx.settings;
  const { id } = await tx.db
    .insertInto('debitMandates')
    .values({
      merchantId: merchant.id,
      accountId,
      kind: scope.kind,
      agreedBy: merchant.userId,
      agreedAt: tx.clock.now(),
      words: mandateWords(scope, { creditor: creditorOf(tx.settings), maskedReference, currency }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Ends all of a merchant's, or only the automatic one. Debits already made still go to the bank. */
export async function endMandates(tx: Tx, merchantId: string, kind?: 'automatic'): Promise<void> {
  await tx.db
    .updateTable('debitMandates')
    .set({ endedAt: tx.clock.now() })
    .where(eb => eb.and({ merchantId, kind }))
    .where('endedAt', 'is', null)
    .execute();
  await setAutoDebit(tx, merchantId, false);
}

/** By merchant, for those who have automatic debit on. */
export async function automaticSourcesOf(
  { db }: Context,
  merchantIds: string[],
): Promise<Map<string, DebitSource>> {
  const rows = await db
    .selectFrom('debitMandates as mandate')
    .innerJoin('payoutAccounts as account', 'account.id', 'accountId')
    .select(['mandate.merchantId', 'mandate.id as mandateId', 'accountId'])
    .select(['sealed as sealedAccount', 'maskedReference'])
    .where('mandate.merchantId', '=', anyOf(merchantIds))
    .where('kind', '=', 'automatic')
    .where('endedAt', 'is', null)
    .execute();
  return new Map(rows.map(({ merchantId, ...source }) => [merchantId, source]));
}

/** A mandate outlives its merchant's deletion, since a bank may still ask for it. Its digits do not. */
export async function eraseMasksInMandates({ db }: Tx, merchantId: string): Promise<void> {
  await db
    .updateTable('debitMandates')
    .set({ words: sql`regexp_replace(words, '•••• \\w+', '••••')` })
    .where('merchantId', '=', merchantId)
    .execute();
}
