import { Screen } from '../../elements';

export function MerchantProfileScreen() {
  return <Screen title="Business profile" />;
}
