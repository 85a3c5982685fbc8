import { Screen } from '../../elements';

export function DiscoverScreen() {
  return <Screen title="Discover" />;
}
