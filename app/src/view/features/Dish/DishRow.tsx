import type { MenuItem } from '@vendor-wallet/contract';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Card, Photo, Text } from '@/view/elements';

const PHOTO_DP = 84;

/** A dish on a menu. Its children are its controls, which sit beside the price. */
export function DishRow({ item, children }: PropsWithChildren<{ item: MenuItem }>) {
  const styles = useStyles();
  const money = useMoney();
  const { name, description, available } = item;
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <View style={styles.picture}>
        <Photo
          thumb
          url={item.photoUrl}
          name={name}
          style={[StyleSheet.absoluteFill, !available && styles.veiled]}
        />
        {!available && (
          <Text variant="tag" color="onNavy" align="center" style={styles.band}>
            Sold out
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <Text variant="strong" color={available ? 'text' : 'muted'}>
          {name}
        </Text>
        {!!description && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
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

const useStyles = themedStyles(colors => ({
  card: { flexDirection: 'row', padding: space.spoon },
  picture: {
    width: PHOTO_DP,
    height: PHOTO_DP,
    justifyContent: 'flex-end',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  veiled: { opacity: 0.4 },
  band: { paddingVertical: space.pinch, backgroundColor: colors.navy },
  words: { flex: 1, gap: space.pinch },
  foot: { ...layout.wrap, justifyContent: 'flex-end', marginTop: 'auto' },
}));
