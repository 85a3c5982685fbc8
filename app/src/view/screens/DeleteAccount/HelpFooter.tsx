import { useMutation } from '@tanstack/react-query';
import { routes } from '@vendor-wallet/contract';
import { useMe } from '@/shared/queries/me';
import { api } from '@/shared/services/api';
import { Banner, SaveFooter, StickyFooter } from '@/view/elements';

export function HelpFooter() {
  const { email } = useMe();
  const asking = useMutation({ mutationFn: () => api(routes.askForClosure) });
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
