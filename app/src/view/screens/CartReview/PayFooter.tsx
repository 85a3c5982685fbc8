import { useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { namesAgreed, placeAgreed, pricesAgreed, quantitySet } from '@/shared/redux/cart';
import { useAppDispatch } from '@/shared/redux/store';
import { messageOf } from '@/shared/services/api';
import { layout } from '@/view/assets/styles';
import { Banner, Button, ErrorBanner, StickyFooter, Text } from '@/view/elements';
import { useCheckout } from '@/view/features/Cart';
import { TopUpSheet } from '@/view/features/TopUp';
import { OutOfTouchWarning } from './OutOfTouchWarning';
import { useStyles } from './styles';
import type { CartReview } from './useCartReview';

const NOT_CHARGED = 'Your order didn’t get through and nothing was charged.';

/** It agrees to what Pay will buy, so a tap meant for the remedy before it must not count. */
const confirm = (label: string, onPress: () => void) => ({ label, onPress, movesMoney: true });

export function PayFooter({ review }: { review: CartReview }) {
  const money = useMoney();
  const { isPaying } = useCheckout();
  const [toppingUp, setToppingUp] = useState(false);
  return (
    <StickyFooter>
      <OutOfTouchWarning merchant={review.merchant} />
      <Explanation review={review} onTopUp={() => setToppingUp(true)} />
      <View style={layout.wrap}>
        <View role="group" aria-label="Total" style={layout.grow}>
          <Text variant="caption" color="muted">
            Total
          </Text>
          <Text variant="display">{money.format(review.totalMinor)}</Text>
        </View>
        <Button
          label="Pay from wallet"
          size="large"
          movesMoney
          disabled={review.obstacle !== null}
          busy={isPaying}
          onPress={review.pay}
          style={layout.grow}
        />
      </View>
      <TopUpSheet
        open={toppingUp}
        onClose={() => setToppingUp(false)}
        shortfallMinor={review.shortfallMinor}
      />
    </StickyFooter>
  );
}

/** Why Pay is disabled, or why it has not gone through. */
function Explanation({ review, onTopUp }: { review: CartReview; onTopUp: () => void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { phase, error, sentMinor = review.totalMinor } = useCheckout();
  const { obstacle, lines, merchant } = review;
  const menu = merchant?.menu ?? [];

  function removeSoldOut() {
    for (const line of lines) {
      if (line.isSoldOut) dispatch(quantitySet({ ...line, quantity: 0 }));
    }
  }

  const remedies = {
    reload: { label: 'Try again', onPress: review.reload },
    agreePlace: confirm('Confirm place', () => merchant && dispatch(placeAgreed(merchant))),
    removeSoldOut: { label: 'Remove', onPress: removeSoldOut },
    agreeNames: confirm('Confirm change', () => dispatch(namesAgreed(menu))),
    agreePrices: confirm('Confirm total', () => dispatch(pricesAgreed(menu))),
    topUp: { label: 'Top up', onPress: onTopUp },
    finishTopUp: { label: 'Finish paying', onPress: onTopUp },
  };

  // The wallet may show this very payment before its answer arrives, and so look short.
  if (phase === 'sending') return null;
  if (phase === 'checking') {
    const message =
      sentMinor === review.totalMinor
        ? 'We’ll find out whether it went through as soon as we can. You won’t pay twice.'
        : `It was for ${money.format(sentMinor)}. Your changes since then are not part of it.`;
    return <Banner tone="info" title="Checking your order" message={message} />;
  }
  const isUnsent = phase === 'unsent';
  if (obstacle) {
    return (
      <>
        {isUnsent && <Banner tone="warning" message={NOT_CHARGED} />}
        <View role="status" aria-live="polite" style={styles.obstacle}>
          <Text variant="label" color="warning" style={styles.obstacleText}>
            {obstacle.message}
          </Text>
          {obstacle.remedy && (
            <Button
              key={obstacle.message}
              {...remedies[obstacle.remedy]}
              variant="text"
              size="small"
            />
          )}
        </View>
      </>
    );
  }
  if (isUnsent) {
    const advice = error ? messageOf(error) : 'Pay to send it again.';
    return <Banner tone="warning" message={`${NOT_CHARGED} ${advice}`} />;
  }
  return <ErrorBanner error={error} />;
}
