/**
 * Why money moved. An entry stores a code and its values, and is worded when it is read, since the
 * ledger can never be rewritten. For the same reason, no value names a person.
 */
export type Reason =
  | { code: 'order_paid' | 'order_refunded' | 'items_removed'; merchantName: string }
  | { code: 'sale'; orderNumber: string }
  | { code: 'sale_refunded'; orderNumber: string; merchantName: string }
  | { code: 'fee_paid' | 'fee_owed_again' | 'fee_written_off'; date: string }
  | { code: 'card_payment' | 'card_refund' | 'card_refund_refused' }
  | { code: 'chargeback' | 'chargeback_rest' | 'dispute_won' }
  | { code: 'debit' | 'debit_returned' | 'debit_cancelled' }
  | { code: 'payout' | 'payout_returned' | 'payout_cancelled' }
  | { code: 'restore_shortfall' };

function wordsFor(reason: Reason): string | null {
  switch (reason.code) {
    case 'order_paid':
    case 'order_refunded':
      return reason.merchantName;
    case 'items_removed':
      return `${reason.merchantName}, items taken off`;
    case 'sale':
      return `Order ${reason.orderNumber}`;
    case 'sale_refunded':
      return `Order ${reason.orderNumber}, ${reason.merchantName}`;
    case 'fee_paid':
      return reason.date;
    case 'fee_owed_again':
      return `Fee for ${reason.date} owed again`;
    case 'chargeback':
      return 'Card payment reversed';
    case 'chargeback_rest':
      return 'Rest of a reversed card payment';
    case 'dispute_won':
      return 'Card payment restored';
    case 'card_refund':
      return 'Sent back to your card';
    case 'card_refund_refused':
      return 'Your card could not take this refund';
    case 'debit':
      return 'From your payout account';
    case 'debit_returned':
      return 'Debit returned by your bank';
    case 'debit_cancelled':
      return 'Debit cancelled';
    case 'payout_returned':
      return 'Payout returned by your bank';
    case 'payout_cancelled':
      return 'Payout cancelled by support';
    case 'restore_shortfall':
      return 'Made good after a restore';
    case 'card_payment':
    case 'payout':
    case 'fee_written_off':
      return null;
  }
}

/** What a wallet's owner reads beside an entry. The platform's side of a transfer has no memo. */
export function memoOf(entry: {
  walletId: string | null;
  reason: Reason | null;
  memo: string | null;
}): string | null {
  return entry.walletId && entry.reason ? wordsFor(entry.reason) : entry.memo;
}
