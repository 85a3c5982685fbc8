import { Screen } from '../../elements';

export function MerchantPageScreen() {
  return <Screen title="Vendor" />;
}
