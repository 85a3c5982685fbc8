import FeeIcon from 'lucide-static/icons/calendar-days.svg';
import TickIcon from 'lucide-static/icons/check.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import HiddenIcon from 'lucide-static/icons/eye-off.svg';
import FreeIcon from 'lucide-static/icons/gift.svg';
import RiseIcon from 'lucide-static/icons/trending-up.svg';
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
  coverOf,
  freeDaysAhead,
  ifUnpaid,
  isNextFeeCovered,
  nextChargeOf,
  PayFeesSheet,
  riseOf,
  useFinances,
  waiverOf,
  type Finances,
} from '@/view/features/Fees';

export function FeeIntroScreen({ navigation }: ScreenProps<'FeeIntro'>) {
  const query = useFinances();
  const config = useConfig();
  const fee = useMoney().format((query.data ?? config).dailyFeeMinor);
  const nowMs = useServerNow(60_000);
  const [paying, setPaying] = useState(false);
  const isSafeTonight =
    query.data && (isNextFeeCovered(query.data) || freeDaysAhead(query.data, nowMs) > 0);
  const leave = () => navigation.replace('MerchantTabs');

  const footer = isSafeTonight ? (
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
            <Terms finances={finances} nowMs={nowMs} />
            <PayFeesSheet open={paying} onClose={() => setPaying(false)} />
          </>
        )}
      </QueryView>
    </NightScreen>
  );
}

function Terms({ finances, nowMs }: { finances: Finances; nowMs: number }) {
  const [waiver, rise] = [waiverOf(finances), riseOf(finances)];
  return (
    <RowGroup>
      {!!waiver && <IconRow icon={FreeIcon} tone="success" title={waiver} />}
      <IconRow
        icon={ClockIcon}
        tone="info"
        title={`First charge: ${nextChargeOf(finances, nowMs)}`}
        detail="Then every night, open or closed, from your balance."
      />
      {!!rise && <IconRow icon={RiseIcon} tone="warning" title={rise} />}
      {isNextFeeCovered(finances) ? (
        <IconRow
          icon={TickIcon}
          tone="success"
          title={coverOf(finances, nowMs)}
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
  );
}
