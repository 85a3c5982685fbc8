import { useAskForClosure, useMe } from '@/shared/queries/me';
import { Banner, SaveFooter, StickyFooter } from '@/view/elements';

export function HelpFooter() {
  const { email } = useMe();
  const asking = useAskForClosure();
  if (!asking.isSuccess) {
    return (
      <SaveFooter label="Ask for help closing my account" onPress={asking.mutate} saving={asking} />
    );
  }
  return (
    <StickyFooter>
      <Banner tone="success" title="We have your request" message={`We will write to ${email}.`} />
    </StickyFooter>
  );
}
