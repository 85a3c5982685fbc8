import { useNavigation } from '@react-navigation/native';
import { movesFor, type Order } from '@vendor-wallet/contract';
import ScanIcon from 'lucide-static/icons/scan-line.svg';
import TimerIcon from 'lucide-static/icons/timer.svg';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdvanceOrder, type KitchenMove } from '@/shared/queries/orders';
import { useOnline } from '@/shared/services/connectivity';
import { layout } from '@/view/assets/styles';
import { Button, IconButton } from '@/view/elements';
import { EstimateSheet } from './EstimateSheet';
import type { MoveFailure } from './MoveFailureBanner';
import { RejectSheet } from './RejectSheet';

interface Props extends PropsWithChildren {
  order: Order;
  onFailure: (failure: MoveFailure) => void;
}

/** A button for each move that the order allows its merchant, after any children. */
export function MerchantMoves({ order, onFailure, children }: Props) {
  const navigation = useNavigation();
  const online = useOnline();
  // Undefined until one is first opened, so that a long list pays nothing for its sheets.
  const [sheet, setSheet] = useState<'reject' | 'estimate' | 'closed'>();
  const closeSheet = () => setSheet('closed');
  const change = useAdvanceOrder(order.id);

  function advance(step: KitchenMove) {
    if (sheet) closeSheet();
    change
      .mutateAsync(step)
      .catch((error: unknown) => onFailure({ order, move: step.move, error }));
  }

  const moves = movesFor('merchant', order.status);
  const disabled = !online || change.isPending;
  const named = (label: string) => ({ label, 'aria-label': `${label} ${order.number}`, disabled });
  const main = { busy: change.isPending, style: styles.main };

  return (
    <View style={layout.wrap}>
      {children}
      {moves.includes('reject') && (
        <Button
          {...named('Reject')}
          variant="quiet"
          onPress={() => setSheet('reject')}
          style={layout.grow}
        />
      )}
      {moves.includes('accept') && (
        <>
          <IconButton
            icon={TimerIcon}
            label={`Accept ${order.number} with an estimate`}
            disabled={disabled}
            onPress={() => setSheet('estimate')}
          />
          <Button {...named('Accept')} {...main} onPress={() => advance({ move: 'accept' })} />
        </>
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
      {sheet && moves.includes('accept') && (
        <>
          <RejectSheet order={order} open={sheet === 'reject'} onClose={closeSheet} />
          <EstimateSheet
            order={order}
            open={sheet === 'estimate'}
            onClose={closeSheet}
            onChoose={readyInMinutes => advance({ move: 'accept', readyInMinutes })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 100 } });
