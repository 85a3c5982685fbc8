import { Screen } from '../../elements';

export function FeedbackScreen() {
  return <Screen title="Feedback" />;
}
