import { formatMoney, UNPAID_FEES_TO_SUSPEND, type FeeStatus } from '@vendor-wallet/contract';
import type { Settings } from '../../platform/settings.ts';

/** The evening's warning, or the status that the merchant has just entered. */
export type FeeNotice = {
  merchantName: string;
  owedMinor: number;
  unpaidCount: number;
  /** No debit can be made now. It is set as the notice is sent. */
  byCardOnly?: boolean;
} & ({ kind: 'fee_uncovered'; feeMinor: number } | { kind: `fee_${FeeStatus}` });

const HIDDEN = 'customers cannot find you or place new orders';
export const SWITCH_FOOTER =
  'You can turn these emails off with the notification switch in Settings.';

function wordingOf(notice: FeeNotice, settings: Settings): [string, ...string[]] {
  const { merchantName: name, owedMinor, unpaidCount, byCardOnly } = notice;
  const howToPay = `Open the Dashboard in the app to pay by card${byCardOnly ? '' : ' or from your payout account'}. It takes effect at once.`;
  const owed = formatMoney(owedMinor, settings.currency);
  const inArrears = settings.tradeInArrears
    ? `you can keep trading for now, but ${UNPAID_FEES_TO_SUSPEND} unpaid fees suspend your stall`
    : `${HIDDEN} until you pay`;
  switch (notice.kind) {
    case 'fee_uncovered': {
      const fee = formatMoney(notice.feeMinor, settings.currency);
      const ifUnpaid =
        unpaidCount + 1 >= UNPAID_FEES_TO_SUSPEND
          ? `your stall is suspended, and ${HIDDEN} until you pay`
          : inArrears;
      return [
        `Tonight's ${fee} daily fee is not covered`,
        `The daily fee of ${fee} for ${name} is charged at 00:05 tonight, and your balance does not cover it.${owedMinor > 0 ? ` You already owe ${owed}.` : ''}`,
        `If it goes unpaid, ${ifUnpaid}.`,
        `Open the Dashboard in the app to pay ahead by card${byCardOnly ? '' : ' or to turn on automatic debit'}.`,
      ];
    }
    case 'fee_arrears':
      return [
        `Your stall is in arrears: ${owed} to pay`,
        `${name} owes ${owed} in daily fees, so ${inArrears}.`,
        howToPay,
      ];
    case 'fee_suspended':
      return [
        `Your stall is suspended: pay ${owed} to trade again`,
        `${name} has ${unpaidCount} unpaid daily fees, so ${HIDDEN} until you pay ${owed}. You can finish the orders that you have, and no more fees are added meanwhile.`,
        howToPay,
      ];
    case 'fee_active':
      return [
        'Your fees are settled, and your stall is active again',
        `${name} owes nothing. Customers can find you and order whenever you are open.`,
        'The Dashboard in the app shows when your next daily fee is due.',
      ];
  }
}

export function feeMail(notice: FeeNotice, settings: Settings) {
  const [subject, ...paragraphs] = wordingOf(notice, settings);
  return { subject, text: [...paragraphs, SWITCH_FOOTER].join('\n\n') };
}
