import { mandateWords, type MandateScope } from '@vendor-wallet/contract';
import type { Finances } from './useFinances';

export type LinkedAccount = NonNullable<Finances['account']>;

/** The words that the server will store if the merchant agrees. */
export const wordsToAgree = (
  scope: MandateScope,
  { creditor, currency }: Finances,
  { maskedReference }: LinkedAccount,
) => mandateWords(scope, { creditor, currency, maskedReference });
