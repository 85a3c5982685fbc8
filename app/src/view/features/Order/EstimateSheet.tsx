import type { Order } from '@vendor-wallet/contract';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/view/assets/styles';
import { Button, Sheet, Text } from '@/view/elements';

const CHOICES_MINUTES = [5, 10, 15, 20, 30, 45];

interface Props {
  order: Order;
  open: boolean;
  onClose: () => void;
  onChoose: (readyInMinutes: number) => void;
}

export function EstimateSheet({ order, open, onClose, onChoose }: Props) {
  return (
    <Sheet open={open} onClose={onClose} title={`Accept order ${order.number}`}>
      <Text color="muted">Tell the customer how long it will take.</Text>
      <View style={layout.wrap}>
        {CHOICES_MINUTES.map(minutes => (
          <Button
            key={minutes}
            label={`${minutes} min`}
            variant="outlined"
            size="large"
            onPress={() => onChoose(minutes)}
            style={styles.choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 0 },
});
