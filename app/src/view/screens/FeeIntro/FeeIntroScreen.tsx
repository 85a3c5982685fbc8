import FeeIcon from 'lucide-static/icons/calendar-days.svg';
import TickIcon from 'lucide-static/icons/check.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import HiddenIcon from 'lucide-static/icons/eye-off.svg';
import { useState } from 'react';
import type { ScreenProps } from '@/navigation/types';
import { useConfig, useMoney } from '@/shared/queries/config';
import { useServerNow } from '@/shared/services/serverClock';
import {
  Button,
  IconDisc,
  IconRow,
  NightScreen,
  Placeholders,
  QueryView,
  RowGroup,
} from '@/view/elements';
import {
  describeFees,
  ifUnpaid,
  isNextFeeCovered,
  nextChargeOf,
  PayFeesSheet,
  useFinances,
} from '@/view/features/Fees';

export function FeeIntroScreen({ navigation }: ScreenProps<'FeeIntro'>) {
  const fee = useMoney().format(useConfig().dailyFeeMinor);
  const query = useFinances();
  const nowMs = useServerNow(60_000);
  const [paying, setPaying] = useState(false);
  const covered = query.data && isNextFeeCovered(query.data);
  const leave = () => navigation.replace('MerchantTabs');

  const footer = covered ? (
    <Button label="Go to Dashboard" size="large" onPress={leave} />
  ) : (
    <>
      {query.data && <Button label="Pay ahead" size="large" onPress={() => setPaying(true)} />}
      <Button label="Not now" variant="text" onPress={leave} />
    </>
  );

  return (
    <NightScreen
      emblem={<IconDisc icon={FeeIcon} size={80} />}
      title={`Your daily fee is ${fee}`}
      message="No commission. Every sale is all yours."
      footer={footer}
    >
      <QueryView query={query} placeholder={<Placeholders count={2} />}>
        {finances => (
          <>
            <RowGroup>
              <IconRow
                icon={ClockIcon}
                tone="info"
                title={`First charge: ${nextChargeOf(finances, nowMs)}`}
                detail="Then every night, open or closed, from your balance."
              />
              {covered ? (
                <IconRow
                  icon={TickIcon}
                  tone="success"
                  title={describeFees(finances, nowMs).title}
                  detail="Your Dashboard warns you before a fee would go unpaid."
                />
              ) : (
                <IconRow
                  icon={HiddenIcon}
                  tone="warning"
                  title="If it goes unpaid"
                  detail={ifUnpaid(finances)}
                />
              )}
            </RowGroup>
            <PayFeesSheet open={paying} onClose={() => setPaying(false)} />
          </>
        )}
      </QueryView>
    </NightScreen>
  );
}
