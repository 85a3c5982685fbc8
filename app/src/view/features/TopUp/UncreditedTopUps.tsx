import type { TopUp } from '@vendor-wallet/contract';
import CrossIcon from 'lucide-static/icons/x.svg';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useMerchantZone } from '@/shared/queries/ownMerchant';
import { useLatestTopUps, useWallet } from '@/shared/queries/wallet';
import { useAppDispatch, useAppSelector } from '@/shared/redux/store';
import { noteOn, topUpNoted } from '@/shared/redux/topUpNews';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout, space } from '@/view/assets/styles';
import { IconButton, IconRow, RowGroup } from '@/view/elements';
import { failuresToShow } from './failuresToShow';
import { stageOf } from './stages';
import { describeTopUp } from './wording';

interface Props {
  onOpen: (topUp: TopUp) => void;
}

/** Pending and lately failed top-ups, which the ledger knows nothing of. */
export function UncreditedTopUps({ onOpen }: Props) {
  const notes = useAppSelector(state => state.topUpNews);
  const failed = failuresToShow(useLatestTopUps().data ?? [], serverNow());
  // The two lists are fetched apart, so for a moment one top-up can be in both.
  const pending = (useWallet().data?.pendingTopUps ?? []).filter(
    ({ id }) => !failed.some(failure => failure.id === id),
  );
  const shown = [...pending, ...failed].filter(
    topUp => noteOn(notes, topUp.id)?.dismissed !== stageOf(topUp),
  );
  if (shown.length === 0) return null;

  return (
    <RowGroup>
      {shown.map(topUp => (
        <Row key={topUp.id} topUp={topUp} onOpen={onOpen} />
      ))}
    </RowGroup>
  );
}

function Row({ topUp, onOpen }: Props & { topUp: TopUp }) {
  const dispatch = useAppDispatch();
  const { icon, tone, title, status } = describeTopUp(topUp, useMoney().format);
  const detail = `${status}\n${formatDayAndTime(topUp.createdAt, serverNow(), useMerchantZone())}`;
  const row = { icon, tone, title, detail, onPress: () => onOpen(topUp) };
  const stage = stageOf(topUp);
  if (stage === 'payer' || stage === 'provider') return <IconRow {...row} />;
  return (
    <View style={styles.dismissible}>
      <View style={layout.fill}>
        <IconRow {...row} trailing={false} />
      </View>
      <IconButton
        icon={CrossIcon}
        label={`Dismiss: ${title}`}
        onPress={() => dispatch(topUpNoted({ id: topUp.id, dismissed: stage }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dismissible: { flexDirection: 'row', alignItems: 'center', paddingRight: space.spoon },
});
