import type { LedgerEntry } from '@vendor-wallet/contract';
import { Sheet } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { Receipt } from './Receipt';

interface Props {
  entry: LedgerEntry | undefined;
  open: boolean;
  onClose: () => void;
}

export const ReceiptSheet = ({ entry, ...sheet }: Props) => (
  <Sheet title="Receipt" {...sheet}>
    {entry && <Receipt entry={entry} />}
    <MerchantZoneNote at={entry?.createdAt} />
  </Sheet>
);
