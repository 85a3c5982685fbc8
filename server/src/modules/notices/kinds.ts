import type { Mail } from '../../platform/mail.ts';
import type { Settings } from '../../platform/settings.ts';
import { bankMail } from './bank-mail.ts';
import { cardMail } from './card-mail.ts';
import { feeMail } from './fee-mail.ts';

/** Who words a notice, by the first word of its kind. */
const WRITERS = {
  bank: bankMail,
  card: cardMail,
  fee: feeMail,
};

/** What a mail is to say: a kind and its values. */
export type NoticeContent = Parameters<(typeof WRITERS)[keyof typeof WRITERS]>[0];

/** The switch in Settings governs these. Every other kind is always mailed. */
const OPTIONAL_KINDS: NoticeContent['kind'][] = [
  'fee_uncovered',
  'fee_arrears',
  'fee_suspended',
  'fee_active',
];

export const isAlwaysMailed = ({ kind }: NoticeContent): boolean => !OPTIONAL_KINDS.includes(kind);

type Writer = (content: NoticeContent, settings: Settings) => Omit<Mail, 'to'>;

export function mailFor(content: NoticeContent, settings: Settings) {
  const [family] = content.kind.split('_');
  return (WRITERS[family as keyof typeof WRITERS] as Writer)(content, settings);
}
