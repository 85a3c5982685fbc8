import { useNavigation } from '@react-navigation/native';
import { awaitsRefund, movesFor, type Order } from '@vendor-wallet/contract';
import MoreIcon from 'lucide-static/icons/ellipsis.svg';
import ScanIcon from 'lucide-static/icons/scan-line.svg';
import { StyleSheet, View } from 'react-native';
import { useAdvanceOrder, type KitchenMove } from '@/shared/queries/orders';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { Button, IconButton } from '@/view/elements';
import type { MoveFailure } from './MoveFailureBanner';
import type { OpenOrderSheet } from './useOrderSheet';

export interface MoveHandlers {
  onOpen: OpenOrderSheet;
  onFailure: (failure: MoveFailure) => void;
}

/** A button for each move that the order allows its merchant, and More for all else. */
export function MerchantMoves({ order, onOpen, onFailure }: MoveHandlers & { order: Order }) {
  const navigation = useNavigation();
  const online = useOnline();
  const change = useAdvanceOrder(order.id);

  function advance(step: KitchenMove) {
    change
      .mutateAsync(step)
      .catch((error: unknown) => onFailure({ order, move: step.move, error }));
  }

  const moves = awaitsRefund(order) ? [] : movesFor('merchant', order.status);
  const disabled = !online || change.isPending;
  const named = (label: string) => ({ label, 'aria-label': `${label} ${order.number}`, disabled });
  const main = { busy: change.isPending, style: styles.main };
  const moreLabel = `More for ${order.number}`;
  const openMore = () => onOpen('more', order);

  return (
    <View style={layout.wrap}>
      {moves.includes('accept') ? (
        <>
          <Button
            {...named('Reject')}
            variant="quiet"
            onPress={() => onOpen('reject', order)}
            style={layout.grow}
          />
          <IconButton icon={MoreIcon} label={moreLabel} onPress={openMore} />
          <Button {...named('Accept')} {...main} onPress={() => advance({ move: 'accept' })} />
        </>
      ) : (
        <Button
          label="More"
          aria-label={moreLabel}
          variant="quiet"
          onPress={openMore}
          style={layout.grow}
        />
      )}
      {moves.includes('ready') && (
        <Button
          {...named('Ready')}
          {...main}
          variant="success"
          onPress={() => advance({ move: 'ready' })}
        />
      )}
      {moves.includes('collect') && (
        <Button
          {...named('Scan code')}
          {...main}
          icon={ScanIcon}
          onPress={() => navigation.navigate('ScanCode', { orderId: order.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 100 } });
