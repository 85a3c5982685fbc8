import type { MenuItem } from '@vendor-wallet/contract';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../../shared/queries/config';
import { layout, radius, space } from '../../assets/styles';
import { Card, Photo, StatusPill, Text } from '../../elements';

const PHOTO_DP = 84;

/** A dish on a menu. Its children are its controls, which sit beside the price. */
export function DishRow({ item, children }: PropsWithChildren<{ item: MenuItem }>) {
  const money = useMoney();
  const { name, description, available } = item;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Photo
        thumb
        url={item.photoUrl}
        name={name}
        style={[styles.photo, !available && styles.veiled]}
      />
      <View style={styles.words}>
        <Text variant="strong" color={available ? 'text' : 'muted'}>
          {name}
        </Text>
        {!!description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
        {!available && <StatusPill label="Sold out" tone="neutral" />}
        <View style={styles.foot}>
          <Text variant="strong" color={available ? 'brand' : 'muted'} style={layout.grow}>
            {money.format(item.priceMinor)}
          </Text>
          {children}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: space.md },
  photo: { width: PHOTO_DP, height: PHOTO_DP, borderRadius: radius.md },
  veiled: { opacity: 0.4 },
  words: { flex: 1, gap: space.xs },
  foot: { ...layout.wrap, justifyContent: 'flex-end', marginTop: 'auto' },
});
