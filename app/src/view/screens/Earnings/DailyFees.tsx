import type { DailyFee } from '@vendor-wallet/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useFeeHistory, useFees } from '@/shared/queries/fees';
import { useOnline } from '@/shared/services/connectivity';
import { formatLocalDate } from '@/shared/utils/time';
import { layout, type Tone } from '@/view/assets/styles';
import { Button, Card, ErrorBanner, SectionTitle, Sheet, StatusPill, Text } from '@/view/elements';

const LATEST_SHOWN = 4;

function statusOf({ status, paidLate, writtenOff }: DailyFee): { label: string; tone: Tone } {
  if (writtenOff) return { label: 'Written off', tone: 'neutral' };
  if (status === 'unpaid') return { label: 'Unpaid', tone: 'danger' };
  return paidLate ? { label: 'Paid late', tone: 'warning' } : { label: 'Paid', tone: 'success' };
}

export function DailyFees() {
  const fees = useFees().data?.items ?? [];
  const [showingAll, setShowingAll] = useState(false);
  if (fees.length === 0) return null;
  return (
    <>
      <SectionTitle title="Daily fees" />
      <Card>
        <FeeRows fees={fees.slice(0, LATEST_SHOWN)} />
        {fees.length > LATEST_SHOWN && (
          <Button
            label="All daily fees"
            variant="quiet"
            size="small"
            onPress={() => setShowingAll(true)}
          />
        )}
      </Card>
      <Sheet title="Daily fees" open={showingAll} onClose={() => setShowingAll(false)}>
        <AllFees latest={fees} />
      </Sheet>
    </>
  );
}

function AllFees({ latest }: { latest: DailyFee[] }) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useFeeHistory();
  const online = useOnline();
  return (
    <>
      <FeeRows fees={data?.pages.flatMap(page => page.items) ?? latest} />
      <ErrorBanner error={error} />
      {hasNextPage && online && (
        <Button
          label="Show earlier fees"
          variant="quiet"
          busy={isFetching}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}

function FeeRows({ fees }: { fees: DailyFee[] }) {
  const { format } = useMoney();
  return fees.map(fee => (
    <View key={fee.id} accessible testID="daily-fee" style={layout.row}>
      <View style={layout.fill}>
        <Text variant="item">{formatLocalDate(fee.date)}</Text>
        {fee.owedAgain && (
          <Text variant="caption" color="muted">
            Its debit didn’t go through
          </Text>
        )}
      </View>
      <StatusPill {...statusOf(fee)} />
      <Text variant="action">{format(fee.amountMinor)}</Text>
    </View>
  ));
}
