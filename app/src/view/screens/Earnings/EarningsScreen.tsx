import { Screen } from '../../elements';

export function EarningsScreen() {
  return <Screen title="Earnings" />;
}
