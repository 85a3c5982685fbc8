import { Screen } from '../../elements';

export function DeleteAccountScreen() {
  return <Screen title="Delete account" />;
}
