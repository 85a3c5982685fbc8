import type { MerchantWithMenu } from '@vendor-wallet/contract';
import { useState } from 'react';
import { LinkRow } from '@/view/elements';
import { ReportSheet } from './ReportSheet';

export function ReportStall({ merchant }: { merchant: MerchantWithMenu }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        links={[
          { label: 'Report this stall or a photo', role: 'button', onPress: () => setOpen(true) },
        ]}
      />
      <ReportSheet merchant={merchant} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
