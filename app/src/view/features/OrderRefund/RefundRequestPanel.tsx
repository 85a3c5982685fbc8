import { groundsToTurnDown, type Order, type Role } from '@vendor-wallet/contract';
import { useState } from 'react';
import { Banner, Sheet } from '@/view/elements';
import { RefundForm } from './RefundForm';
import { RequestBanner } from './RequestBanner';
import { describeGrounds } from './wording';

/** Where a refund request stands, and a consumer's way to turn down an order that was changed. */
export function RefundRequestPanel({ order, role }: { order: Order; role: Role }) {
  const [asking, setAsking] = useState(false);
  const grounds = role === 'consumer' ? groundsToTurnDown(order) : [];
  const close = () => setAsking(false);
  return (
    <>
      <RequestBanner order={order} role={role} />
      {grounds.length > 0 && (
        <Banner
          tone="neutral"
          message={describeGrounds(grounds, order.pickupAddress)}
          action={{ label: 'Turn it down', variant: 'outlined', onPress: () => setAsking(true) }}
        />
      )}
      <Sheet open={asking} onClose={close} title="Turn this order down?">
        <RefundForm order={order} role={role} onDone={close} />
      </Sheet>
    </>
  );
}
