import { Screen } from '../../elements';

export function TownPromptScreen() {
  return <Screen title="Choose a town" />;
}
