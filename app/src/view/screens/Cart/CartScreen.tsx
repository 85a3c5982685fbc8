import { Screen } from '../../elements';

export function CartScreen() {
  return <Screen title="Cart" />;
}
