import { Screen } from '../../elements';

export function MerchantSetupScreen() {
  return <Screen title="Set up your business" />;
}
