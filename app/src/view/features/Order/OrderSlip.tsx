import type { Order } from '@vendor-wallet/contract';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layout, radius, space, themedStyles } from '@/view/assets/styles';
import { Card } from '@/view/elements';

interface Props extends PropsWithChildren {
  order: Order;
  /** The row across the top. */
  strip: ReactNode;
}

/** The frame of an order in a list. */
export function OrderSlip({ order, strip, children }: Props) {
  const styles = useStyles();
  return (
    <Card flush role="group" aria-label={`Order ${order.number}`} style={styles.card}>
      <View style={styles.strip}>{strip}</View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { borderRadius: radius.panel },
  strip: {
    ...layout.wrap,
    columnGap: space.spoon,
    paddingHorizontal: space.ladle,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  body: { gap: space.spoon, padding: space.ladle, paddingTop: space.spoon },
}));
