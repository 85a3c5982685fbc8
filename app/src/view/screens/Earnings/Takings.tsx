import { useEarnings } from '@/shared/queries/earnings';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { useServerNow } from '@/shared/services/serverClock';
import { localDateOf } from '@/shared/utils/time';
import { useWhen } from '@/shared/utils/useWhen';
import { Placeholders, QueryView, SectionTitle } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { CoveredRefunds } from '@/view/features/Statements';
import { SalesChart } from './SalesChart';
import { TakingsTable } from './TakingsTable';

export function Takings() {
  const query = useEarnings();
  const todaysDate = localDateOf(useServerNow(60_000), useMerchantZone());
  const lastDate = query.data?.days.at(-1)?.date ?? todaysDate;
  // Saved figures outlast their day, and so does a screen that stays open over midnight.
  const endedOn = lastDate < todaysDate ? lastDate : undefined;
  useWhen(!!endedOn, () => query.refetch({ cancelRefetch: false }));

  return (
    <>
      <SectionTitle title="Takings" />
      <MerchantZoneNote />
      <QueryView query={query} placeholder={<Placeholders shape="photo" count={2} />}>
        {({ today, week, days, coveredRefunds }) => (
          <>
            <TakingsTable today={today} week={week} endedOn={endedOn} />
            <SalesChart days={days} endedOn={endedOn} />
            <CoveredRefunds refunds={coveredRefunds} />
          </>
        )}
      </QueryView>
    </>
  );
}
