import EraseIcon from 'lucide-static/icons/eraser.svg';
import BankIcon from 'lucide-static/icons/landmark.svg';
import RecordIcon from 'lucide-static/icons/scroll-text.svg';
import MerchantIcon from 'lucide-static/icons/store.svg';
import { useMe } from '@/shared/queries/me';
import { IconRow, RowGroup, SectionTitle } from '@/view/elements';

const KEPT_OF_A_STALL =
  'They no longer carry your name. Past orders still show your stall’s name and address.';

export function Consequences() {
  const hasProfile = useMe().merchantId !== null;
  return (
    <>
      <SectionTitle title="What happens" />
      <RowGroup>
        <IconRow
          icon={EraseIcon}
          tone="danger"
          title="Your details are erased"
          detail="Your name, email, phone number and order notes."
        />
        {hasProfile && (
          <IconRow
            icon={MerchantIcon}
            tone="danger"
            title="Your business is taken down"
            detail="Nobody can find it, and its daily fees stop."
          />
        )}
        {hasProfile && (
          <IconRow icon={BankIcon} tone="danger" title="Your payout account is erased" />
        )}
        <IconRow
          icon={RecordIcon}
          tone="neutral"
          title="Records of payments are kept"
          detail={hasProfile ? KEPT_OF_A_STALL : 'They no longer carry your name.'}
        />
      </RowGroup>
    </>
  );
}
