import { Screen } from '../../elements';

export function MenuScreen() {
  return <Screen title="Menu" />;
}
