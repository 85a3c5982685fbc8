import { useNavigation } from '@react-navigation/native';
import type { EntryType, LedgerEntry } from '@vendor-wallet/contract';
import ReceiptIcon from 'lucide-static/icons/receipt-text.svg';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '@/shared/queries/me';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { refreshMoney, useLedger } from '@/shared/queries/wallet';
import { useOnline } from '@/shared/services/connectivity';
import { serverNow, useServerNow } from '@/shared/services/serverClock';
import { formatDay, formatDayAndTime, localDateOf } from '@/shared/utils/time';
import { space } from '@/view/assets/styles';
import { FilterPills, Notice, PagedList, SectionTitle, Text } from '@/view/elements';
import { MerchantZoneNote } from '@/view/features/MerchantZone';
import { EntryRow } from './EntryRow';
import { filtersFor, KINDS } from './kinds';
import { ReceiptSheet } from './ReceiptSheet';

const FIRST_STEP = {
  consumer: 'Top up once, then pay any vendor from this wallet.',
  merchant: 'Sales, daily fees and payouts will show here.',
};

/**
 * The signed-in person's ledger, as the whole body of a `Screen` with `scroll={false}`. `hero` and
 * `header` scroll above it, and a pull refreshes them too.
 */
export function LedgerHistory({ hero, header }: { hero?: ReactNode; header?: ReactNode }) {
  const navigation = useNavigation();
  const { role } = useMe();
  const timeZone = useMerchantZone();
  const [type, setType] = useState<EntryType>();
  const [receipt, setReceipt] = useState<{ entry?: LedgerEntry; open: boolean }>({ open: false });
  const query = useLedger(type);
  const outOfDate = (!useOnline() || query.isRefetchError) && !!query.data;

  // A payout's status can change while its receipt is open.
  const latestCopyOf = (entry: LedgerEntry) =>
    query.data?.pages.flatMap(page => page.items).find(({ id }) => id === entry.id) ?? entry;

  // Each page that arrives renders this component, in the middle of a scroll.
  const filters = useMemo(
    () => <FilterPills label="Kind" options={filtersFor(role)} value={type} onChange={setType} />,
    [role, type],
  );
  const renderEntry = useCallback(
    (entry: LedgerEntry, previous?: LedgerEntry, next?: LedgerEntry) => {
      const dayOf = (row?: LedgerEntry) => row && localDateOf(row.createdAt, timeZone);
      const day = dayOf(entry);
      const startsDay = day !== dayOf(previous);
      function open() {
        if (entry.orderId) navigation.navigate('OrderTracking', { orderId: entry.orderId });
        else setReceipt({ entry, open: true });
      }
      return (
        <>
          {startsDay && <DayHeading day={entry.createdAt} first={!previous} />}
          <EntryRow
            entry={entry}
            first={startsDay}
            timeZone={timeZone}
            last={day !== dayOf(next)}
            onPress={open}
          />
        </>
      );
    },
    [navigation, timeZone],
  );

  return (
    <>
      <PagedList
        query={query}
        hero={hero}
        gap={0}
        recycles
        onRefresh={refreshMoney}
        header={
          <>
            {header}
            <SectionTitle
              title="History"
              trailing={outOfDate && <FetchedAt deviceMs={query.dataUpdatedAt} />}
            />
            <MerchantZoneNote />
            {filters}
          </>
        }
        empty={
          <Notice
            icon={ReceiptIcon}
            title={type ? `No ${KINDS[type].name.toLowerCase()}s yet` : 'Nothing here yet'}
            message={type ? 'Choose All to see the whole history.' : FIRST_STEP[role]}
          />
        }
        renderItem={renderEntry}
      />
      <ReceiptSheet
        entry={receipt.entry && latestCopyOf(receipt.entry)}
        open={receipt.open}
        onClose={() => setReceipt({ ...receipt, open: false })}
      />
    </>
  );
}

function DayHeading({ day, first }: { day: string; first: boolean }) {
  return (
    <Text
      role="heading"
      aria-level={3}
      variant="overline"
      color="muted"
      style={[styles.day, !first && styles.laterDay]}
    >
      {formatDay(day, useServerNow(60_000), useMerchantZone())}
    </Text>
  );
}

/** Told on the server's clock, like the entries under it. */
function FetchedAt({ deviceMs }: { deviceMs: number }) {
  const nowMs = serverNow();
  return (
    <Text variant="caption" color="warning">
      Updated {formatDayAndTime(deviceMs + nowMs - Date.now(), nowMs, useMerchantZone())}
    </Text>
  );
}

const styles = StyleSheet.create({
  day: { marginBottom: space.dash, marginLeft: space.pinch },
  laterDay: { marginTop: space.cup },
});
