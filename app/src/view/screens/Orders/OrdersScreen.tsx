import { Screen } from '../../elements';

export function OrdersScreen() {
  return <Screen title="My orders" />;
}
