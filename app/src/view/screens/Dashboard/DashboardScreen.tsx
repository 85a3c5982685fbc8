import { Screen } from '../../elements';

export function DashboardScreen() {
  return <Screen title="Dashboard" />;
}
