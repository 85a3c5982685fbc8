import { Screen } from '../../elements';

export function OrderTrackingScreen() {
  return <Screen title="Order" />;
}
