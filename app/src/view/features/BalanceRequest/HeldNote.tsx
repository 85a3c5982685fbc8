import { useMoney } from '@/shared/queries/config';
import { Banner } from '@/view/elements';

export function HeldNote({ heldMinor }: { heldMinor: number }) {
  const { format } = useMoney();
  if (heldMinor === 0) return null;
  return (
    <Banner
      tone="info"
      message={`The ${format(heldMinor)} held in unfinished orders is not part of this.`}
    />
  );
}
