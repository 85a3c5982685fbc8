import type { EntryType, LedgerEntry, User } from '@vendor-wallet/contract';
import FeeIcon from 'lucide-static/icons/calendar-days.svg';
import CardIcon from 'lucide-static/icons/credit-card.svg';
import BankIcon from 'lucide-static/icons/landmark.svg';
import SaleIcon from 'lucide-static/icons/shopping-bag.svg';
import RefundIcon from 'lucide-static/icons/undo-2.svg';
import FoodIcon from 'lucide-static/icons/utensils.svg';
import { formatLocalDate } from '@/shared/utils/time';
import type { Tone } from '@/view/assets/styles';
import type { Glyph } from '@/view/elements';
import { describeBankTransfer } from './bankTransfers';

export const KINDS: Record<EntryType, { name: string; icon: Glyph; tone: Tone }> = {
  topup: { name: 'Top-up', icon: CardIcon, tone: 'success' },
  purchase: { name: 'Purchase', icon: FoodIcon, tone: 'brand' },
  sale: { name: 'Sale', icon: SaleIcon, tone: 'success' },
  refund: { name: 'Refund', icon: RefundIcon, tone: 'info' },
  daily_fee: { name: 'Daily fee', icon: FeeIcon, tone: 'neutral' },
  payout: { name: 'Payout', icon: BankIcon, tone: 'brand' },
};

const TYPES_OF: Record<User['role'], EntryType[]> = {
  consumer: ['topup', 'purchase', 'refund'],
  merchant: ['sale', 'daily_fee', 'payout', 'topup', 'refund'],
};

export const filtersFor = (role: User['role']) => [
  { value: undefined, label: 'All' },
  ...TYPES_OF[role].map(type => ({ value: type, label: `${KINDS[type].name}s` })),
];

/** A refund entry undoes some earlier movement, so it can take money out too. */
function refundNameOf({ orderId, amountMinor, feeDate, bankTransfer }: LedgerEntry) {
  if (feeDate) return 'Owed again';
  if (bankTransfer?.kind === 'debit') return 'Taken back';
  if (orderId) return amountMinor < 0 ? 'Correction' : 'Refund';
  return amountMinor < 0 ? 'Payment returned' : 'Added to wallet';
}

interface Description {
  name: string;
  /** What the entry was for, where the ledger says. */
  subject: string | null;
  icon: Glyph;
  tone: Tone;
  /** How a payout or a debit stands at the bank. */
  status?: string;
}

/** An order's number leads, where no long name can crowd it out. A sale's memo starts with it already. */
function subjectOf({ memo, feeDate, orderNumber }: LedgerEntry) {
  if (feeDate) return `Fee for ${formatLocalDate(feeDate)}`;
  if (!orderNumber) return memo;
  const order = `Order ${orderNumber}`;
  if (!memo || memo === order) return order;
  return memo.startsWith(`${order}, `) ? memo : `${order}, ${memo}`;
}

export function describeEntry(entry: LedgerEntry): Description {
  const { type, bankTransfer } = entry;
  const kind = { ...KINDS[type], subject: subjectOf(entry) };
  if (type === 'refund') return { ...kind, name: refundNameOf(entry) };
  if (bankTransfer) {
    const { name, towards, status, tone } = describeBankTransfer(bankTransfer);
    const account = bankTransfer.maskedReference;
    return { name, subject: account && `${towards} ${account}`, icon: BankIcon, tone, status };
  }
  return kind;
}
