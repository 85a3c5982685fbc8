import { bankReferenceOf, formatMoney, type BankTransfer } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { Settings } from '../../platform/settings.ts';

/** What else a return has done. */
export interface Aftermath {
  unlinked?: { endedAutoDebit: boolean };
  /** The same account's other debits, which were cancelled with it. */
  cancelledMinor?: number;
}

/** A payout or a debit has reached a status. */
export interface BankNotice extends Aftermath {
  kind: keyof typeof WORDINGS;
  transfer: Pick<BankTransfer, 'id' | 'kind' | 'amountMinor' | 'maskedReference'>;
  /** A debit's, as bank files spell it. */
  mandate: string | null;
  /** ISO 8601. */
  at: string;
  timeZone: string;
}

interface Facts extends Pick<Aftermath, 'unlinked'> {
  amount: string;
  account: string;
  supportEmail: string;
  cancelled?: string;
}

const LINK_AGAIN = 'Check its details with your bank, and link an account under Earnings.';

const WORDINGS = {
  bank_payout_requested: ({ amount, account, supportEmail }) => [
    `Payout of ${amount} requested`,
    `${amount} has left your wallet for ${account}. We will write again when it has gone to the bank.`,
    `If you did not ask for this, contact support at ${supportEmail} now.`,
  ],
  bank_payout_sent: ({ amount, account }) => [
    `Payout of ${amount} sent`,
    `We have sent ${amount} to ${account}. Your bank may take a few working days to show it.`,
  ],
  bank_payout_returned: ({ amount, account, unlinked }) => [
    `Payout of ${amount} returned by your bank`,
    `The bank could not pay ${amount} into ${account}, so the money is back in your wallet.`,
    unlinked &&
      `We have unlinked that account${unlinked.endedAutoDebit ? ', and automatic debit is off' : ''}. ${LINK_AGAIN}`,
  ],
  bank_payout_cancelled: ({ amount, account }) => [
    `Payout of ${amount} cancelled`,
    `Support cancelled the payout of ${amount} to ${account} before it went to the bank. The money is back in your wallet.`,
  ],
  bank_debit_sent: ({ amount, account }) => [
    `Debit of ${amount} for daily fees`,
    `We have asked the bank to take ${amount} from ${account} for your daily fees, as you agreed in the app. Keep enough in the account for the next few working days.`,
  ],
  bank_debit_returned: ({ amount, account, unlinked, cancelled, supportEmail }) => [
    `Debit of ${amount} returned by your bank`,
    `The bank did not pay the debit of ${amount} from ${account}, so the daily fees that it covered are owed again.`,
    cancelled &&
      `We have cancelled ${cancelled} of other debits from that account, which had not gone to the bank. Their fees are owed again too.`,
    `${unlinked ? 'We have unlinked that account, and automatic' : 'Automatic'} debit is off. Support can allow debits again: write to ${supportEmail}.`,
    'Your balance pays what it can. Open the Dashboard to pay any rest by card.',
  ],
  bank_debit_cancelled: ({ amount, account }) => [
    `Debit of ${amount} cancelled`,
    `Support cancelled the debit of ${amount} from ${account} before it went to the bank, so the daily fees that it covered are owed again.`,
    'Your balance pays what it can. Open the Dashboard to pay any rest.',
  ],
} satisfies Record<
  string,
  (facts: Facts) => [subject: string, ...paragraphs: (string | undefined)[]]
>;

export function bankMail(notice: BankNotice, settings: Settings) {
  const { currency, mode, originator, supportEmail } = settings;
  const { kind, transfer, mandate, at, timeZone, unlinked, cancelledMinor } = notice;
  const amount = formatMoney(transfer.amountMinor, currency);
  const [subject, ...paragraphs] = WORDINGS[kind]({
    amount,
    account: `your account ${transfer.maskedReference ?? ''}`.trim(),
    supportEmail,
    unlinked,
    cancelled: cancelledMinor ? formatMoney(cancelledMinor, currency) : undefined,
  });
  const time = DateTime.fromISO(at, { zone: timeZone, locale: 'en' });
  const facts = [
    `Amount: ${amount}${mode === 'sandbox' ? ' (test money)' : ''}`,
    `Date: ${time.toFormat('d MMMM yyyy, HH:mm ZZZZ')}`,
    `Reference: ${bankReferenceOf(transfer)}`,
    mandate && `Mandate: ${mandate}`,
    mandate && originator.SEPA_CREDITOR_ID && `Creditor identifier: ${originator.SEPA_CREDITOR_ID}`,
  ].filter(Boolean);
  return { subject, text: [...paragraphs.filter(Boolean), facts.join('\n')].join('\n\n') };
}
