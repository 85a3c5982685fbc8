import { MAX_QUANTITY, totalOf } from '@vendor-wallet/contract';
import BinIcon from 'lucide-static/icons/trash-2.svg';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { quantitySet } from '@/shared/redux/cart';
import { useAppDispatch } from '@/shared/redux/store';
import { layout } from '@/view/assets/styles';
import { IconButton, Photo, QuantityControl, StatusPill, Text } from '@/view/elements';
import { isRenamed, isRepriced, type ReviewedLine } from '@/view/features/Cart';
import { useStyles } from './styles';

export function LineRow({ line, locked }: { line: ReviewedLine; locked: boolean }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { name, isSoldOut } = line;
  const setQuantity = (quantity: number) => dispatch(quantitySet({ ...line, quantity }));

  return (
    <View role="group" aria-label={name} style={styles.line}>
      <Photo
        thumb
        url={line.photoUrl}
        name={name}
        style={[styles.photo, isSoldOut && styles.veiled]}
      />
      <View style={layout.fill}>
        <View style={styles.naming}>
          <Text variant="strong" color={isSoldOut ? 'muted' : 'text'} style={layout.fill}>
            {name}
          </Text>
          {!isSoldOut && <Text variant="strong">{money.format(totalOf([line]))}</Text>}
        </View>
        {isRenamed(line) && (
          <Text variant="label" color="warning">
            Was “{line.agreedName}”
          </Text>
        )}
        {!isSoldOut && (
          <Text variant="label" color={isRepriced(line) ? 'warning' : 'muted'}>
            {money.format(line.unitPriceMinor)} each
            {isRepriced(line) && `, was ${money.format(line.agreedPriceMinor)}`}
          </Text>
        )}
        <View style={styles.controls}>
          {isSoldOut ? (
            <StatusPill label="Sold out" tone="danger" />
          ) : (
            <QuantityControl
              name={name}
              value={line.quantity}
              max={MAX_QUANTITY}
              disabled={locked}
              onChange={setQuantity}
            />
          )}
          <IconButton
            icon={BinIcon}
            label={`Remove ${name}`}
            variant={isSoldOut ? 'danger' : 'quiet'}
            disabled={locked}
            onPress={() => setQuantity(0)}
          />
        </View>
      </View>
    </View>
  );
}
