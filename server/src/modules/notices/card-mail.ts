import { formatMoney, type Currency } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { Settings } from '../../platform/settings.ts';

interface Amount {
  amountMinor: number;
  currency: string;
}

/** Money has moved at a card. */
export interface CardNotice extends Amount {
  kind: keyof typeof WORDINGS;
  topUpId: string;
  /** ISO 8601. */
  at: string;
}

/** A charge in another currency is a provider's mistake, so we do not know how it counts that one. */
export const describeAmount = ({ amountMinor, currency }: Amount, ours: Currency): string =>
  currency === ours.code
    ? formatMoney(amountMinor, ours)
    : `${amountMinor} minor units of ${currency}`;

const WHEN_IT_SHOWS = 'Your bank may take several working days to show it.';
const TAKEN_BACK = (amount: string) =>
  `${amount} of one of your top-ups went back to the card, by a refund or a dispute with its bank.`;

type Wording = (amount: string, supportEmail: string) => [subject: string, ...paragraphs: string[]];

const WORDINGS = {
  card_paid: amount => [
    `Receipt: ${amount} added to your wallet`,
    `Your card payment of ${amount} is confirmed, and is in your wallet.`,
  ],
  card_refunded: amount => [
    `Receipt: ${amount} sent back to your card`,
    `We have sent ${amount} of your balance back to the card that paid it in.`,
    WHEN_IT_SHOWS,
  ],
  card_charge_returned: amount => [
    `Receipt: ${amount} sent back to your card`,
    `Your card was charged ${amount} for a top-up that did not reach your wallet, so that has gone back to the card.`,
    WHEN_IT_SHOWS,
  ],
  card_reversed: amount => [
    `A card payment of ${amount} was reversed`,
    `${TAKEN_BACK(amount)} It has left your wallet.`,
  ],
  card_reversed_short: (amount, supportEmail) => [
    `A card payment of ${amount} was reversed`,
    `${TAKEN_BACK(amount)} Your balance did not cover it, and is now empty.`,
    `If an unfinished order is refunded, that goes towards the rest. While any is left, you cannot top up. Contact support about it at ${supportEmail}.`,
  ],
  card_restored: amount => [
    `A card payment of ${amount} stands after all`,
    `The card's bank has returned ${amount} that it took back in a dispute. What left your wallet for it is back.`,
  ],
} satisfies Record<string, Wording>;

export function cardMail(notice: CardNotice, { currency, mode, supportEmail }: Settings) {
  const amount = describeAmount(notice, currency);
  const [subject, ...paragraphs] = WORDINGS[notice.kind](amount, supportEmail);
  const time = DateTime.fromISO(notice.at, { zone: 'utc', locale: 'en' });
  const facts = [
    `Amount: ${amount}${mode === 'sandbox' ? ' (test money)' : ''}`,
    `Date: ${time.toFormat('d MMMM yyyy, HH:mm')} UTC`,
    `Reference: ${notice.topUpId}`,
  ];
  return { subject, text: [...paragraphs, facts.join('\n')].join('\n\n') };
}
