import { Banner, type Action } from '@/view/elements';
import { itemsOf, type TakeOff } from './useTakeOff';

interface Props {
  request: TakeOff;
  /** Offered once it is certain that nothing came off. */
  action?: Action;
}

/** Where a request that got no answer stands. */
export function DoubtBanner({ request: { phase, asked }, action }: Props) {
  if (!asked) return null;
  if (phase === 'checking') {
    return (
      <Banner
        tone="warning"
        title={`Checking order ${asked.orderNumber}`}
        message={`No answer came, so we’re finding out whether ${itemsOf(asked)} came off.`}
      />
    );
  }
  return phase === 'unsent' ? (
    <Banner
      tone="danger"
      title={`That didn’t get through for ${asked.orderNumber}`}
      message={`This phone didn’t take ${itemsOf(asked)} off, and refunded nothing.`}
      action={action}
    />
  ) : null;
}
