/** Mail about what the daily fee will cost. */
import { formatMoney, type FeeRise } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { Settings } from '../../platform/settings.ts';

export interface RateNotice {
  kind: 'rate_changed';
  feeMinor: number;
  rise: FeeRise | null;
  earlierFeeMinor: number;
  /** The rise that was coming, and that this replaces. */
  earlierRiseMinor: number | null;
}

interface WaiverNotice {
  kind: 'waiver_set';
  until: string;
}

const inWords = (date: string, daysLater = 0) =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' })
    .plus({ days: daysLater })
    .toFormat('cccc d MMMM yyyy');

function rateNews(
  { feeMinor, rise, earlierFeeMinor }: RateNotice,
  money: (minor: number) => string,
) {
  const fee = money(feeMinor);
  if (rise) {
    const [higher, day] = [money(rise.amountMinor), inWords(rise.firstDate)];
    return {
      subject: `The daily fee rises to ${higher} on ${day}`,
      news: `The daily fee rises from ${fee} to ${higher}, starting with the one that is charged at 00:05 on ${day}. Until then it stays ${fee}.`,
    };
  }
  return feeMinor < earlierFeeMinor
    ? {
        subject: `The daily fee is now ${fee}`,
        news: `The daily fee falls from ${money(earlierFeeMinor)} to ${fee}, starting with your next one.`,
      }
    : { subject: `The daily fee stays ${fee}`, news: `The daily fee stays ${fee}.` };
}

export function rateMail(notice: RateNotice, { currency }: Settings) {
  const money = (amountMinor: number) => formatMoney(amountMinor, currency);
  const { subject, news } = rateNews(notice, money);
  const paragraphs = [
    news,
    notice.earlierRiseMinor &&
      `This replaces the rise to ${money(notice.earlierRiseMinor)} that we told you of.`,
    'Fees that are already owed keep their amount, and waived days stay free.',
  ];
  return { subject, text: paragraphs.filter(Boolean).join('\n\n') };
}

export const waiverMail = ({ until }: WaiverNotice) => ({
  subject: `Your daily fees are waived through ${inWords(until)}`,
  text: [
    `No more daily fees are charged for dates up to and including ${inWords(until)}. This replaces any date that we gave you before.`,
    `Fees start again at 00:05 on ${inWords(until, 1)}. Those that are already charged or owed stay as they are.`,
  ].join('\n\n'),
});
