import type { Context } from '../../platform/context.ts';
import type { Mail } from '../../platform/mail.ts';
import type { Settings } from '../../platform/settings.ts';
import { accountMail } from './account-mail.ts';
import { bankMail } from './bank-mail.ts';
import { cardMail } from './card-mail.ts';
import { feeMail } from './fee-mail.ts';
import { rateMail, waiverMail } from './terms-mail.ts';

/** Who words a notice, by the first word of its kind. */
const WRITERS = {
  account: accountMail,
  bank: bankMail,
  card: cardMail,
  fee: feeMail,
  rate: rateMail,
  waiver: waiverMail,
};

type WordedNotice = Parameters<(typeof WRITERS)[keyof typeof WRITERS]>[0];

interface StatementNotice {
  kind: 'statement';
  month: string;
}

/** Reads a statement as its mail is sent, which keeps the file out of the outbox. */
export type StatementWriter = (
  ctx: Context,
  userId: string,
  notice: StatementNotice,
) => Promise<Omit<Mail, 'to'>>;

/** Of a merchant's orders, those placed between these times (ISO 8601). */
export interface NewOrdersNotice {
  kind: 'order_placed';
  after: string;
  through: string;
}

/** What happened to a consumer's order between these versions. */
export interface OrderNewsNotice {
  kind: 'order_changed';
  orderId: string;
  after: number;
  through: number;
}

type OrderNotice = NewOrdersNotice | OrderNewsNotice;

/** Reads the orders as their mail is sent. Gives nothing once the news is fetched or out of date. */
export type OrderWriter = (
  ctx: Context,
  userId: string,
  notice: OrderNotice,
) => Promise<Omit<Mail, 'to'> | undefined>;

/** What a mail is to say: a kind and its values. */
export type NoticeContent = WordedNotice | StatementNotice | OrderNotice;

export const isOrderNotice = (content: NoticeContent): content is OrderNotice =>
  content.kind === 'order_placed' || content.kind === 'order_changed';

/** The switch in Settings governs these. Every other kind is always mailed. */
const OPTIONAL_KINDS: NoticeContent['kind'][] = [
  'fee_uncovered',
  'fee_arrears',
  'fee_suspended',
  'fee_active',
  'order_placed',
  'order_changed',
];

export const isAlwaysMailed = ({ kind }: NoticeContent): boolean => !OPTIONAL_KINDS.includes(kind);

type Writer = (content: WordedNotice, settings: Settings) => Omit<Mail, 'to'>;

export function mailFor(content: WordedNotice, settings: Settings) {
  const [family] = content.kind.split('_');
  return (WRITERS[family as keyof typeof WRITERS] as Writer)(content, settings);
}
