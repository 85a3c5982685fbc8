import { Screen } from '../../elements';

export function MenuItemFormScreen() {
  return <Screen title="Menu item" />;
}
