import { Screen } from '../../elements';

export function WalletScreen() {
  return <Screen title="Wallet" />;
}
