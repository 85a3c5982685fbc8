import { Screen } from '../../elements';

export function WebPageScreen() {
  return <Screen title="Web page" />;
}
