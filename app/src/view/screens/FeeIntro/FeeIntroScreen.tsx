import { Screen } from '../../elements';

export function FeeIntroScreen() {
  return <Screen title="Your daily fee" />;
}
