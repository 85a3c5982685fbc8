import { Screen } from '../../elements';

export function SettingsScreen() {
  return <Screen title="Settings" />;
}
