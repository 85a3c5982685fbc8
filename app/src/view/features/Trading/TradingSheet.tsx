import type { Merchant } from '@vendor-wallet/contract';
import RingIcon from 'lucide-static/icons/bell-ring.svg';
import { useState } from 'react';
import { useOnline } from '@/shared/services/connectivity';
import { Banner, Button, Sheet } from '@/view/elements';
import { ObstacleRow, TEST_MY_ALERT, type Check } from '@/view/features/Alerts';
import { PitchSection } from '@/view/features/Pitch';
import { ClosingSection } from './ClosingSection';
import { PauseSection } from './PauseSection';
import { PrepSection } from './PrepSection';
import { STALL, type SectionProps } from './sections';

interface Props {
  merchant: Merchant;
  open: boolean;
  onClose: () => void;
  /** What would stop the ring. It then leads the sheet. */
  obstacle?: Check;
  onTestAlert: () => void;
}

/** All that a merchant changes in the course of a day, behind the Open card's one control. */
export const TradingSheet = ({ merchant, open, onClose, obstacle, onTestAlert }: Props) => (
  <Sheet open={open} onClose={onClose} title="Today’s trading" subject={STALL.name} guardsTaps>
    {obstacle && <ObstacleRow obstacle={obstacle} onPress={onTestAlert} />}
    <Sections merchant={merchant} onDone={onClose} />
    <Button label={TEST_MY_ALERT} icon={RingIcon} variant="quiet" onPress={onTestAlert} />
  </Sheet>
);

function Sections(props: SectionProps) {
  const { isOpen, acceptingOrders, pausedUntil } = props.merchant;
  const [wasOpen] = useState(isOpen);
  return (
    <>
      {!useOnline() && <Banner tone="warning" message="Changing these needs a signal." />}
      {!isOpen && (
        <Banner
          tone={wasOpen ? 'warning' : 'neutral'}
          message={`You’re closed${wasOpen ? ' now' : ''}. Open to pause or to set a closing time.`}
        />
      )}
      {(acceptingOrders || !!pausedUntil) && <PauseSection {...props} />}
      {isOpen && <ClosingSection {...props} />}
      <PitchSection {...props} />
      <PrepSection merchant={props.merchant} />
    </>
  );
}
