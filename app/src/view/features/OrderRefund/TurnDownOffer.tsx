import { groundsToTurnDown, type Order } from '@vendor-wallet/contract';
import { useState } from 'react';
import { Banner, Sheet } from '@/view/elements';
import { RefundForm } from './RefundForm';
import { describeGrounds } from './wording';

/** A consumer's way to turn down an order that was changed. */
export function TurnDownOffer({ order }: { order: Order }) {
  const [asking, setAsking] = useState(false);
  const grounds = groundsToTurnDown(order);
  const close = () => setAsking(false);
  return (
    <>
      {grounds.length > 0 && (
        <Banner
          tone="neutral"
          message={describeGrounds(grounds, order.pickupAddress)}
          action={{ label: 'Turn it down', variant: 'outlined', onPress: () => setAsking(true) }}
        />
      )}
      <Sheet
        open={asking}
        onClose={close}
        title="Turn this order down?"
        subject="Your refund request"
      >
        <RefundForm order={order} role="consumer" onDone={close} />
      </Sheet>
    </>
  );
}
