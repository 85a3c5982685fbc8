/** A stored payout account has failed the checks. The mail has no digit of it, which may be a card's. */
export interface AccountNotice {
  kind: 'account_invalid';
  endedAutoDebit: boolean;
}

export const accountMail = ({ endedAutoDebit }: AccountNotice) => ({
  subject: 'Link your payout account again',
  text: [
    'We now check bank details more closely, and could not confirm the ones that you gave us. So we have erased them. Your balance is safe.',
    endedAutoDebit &&
      'Automatic debit is off until you turn it on again, so keep enough in your wallet for your daily fees.',
    'Before your next payout, open Earnings in the app and link your account again. We never ask for bank details by mail.',
  ]
    .filter(Boolean)
    .join('\n\n'),
});
