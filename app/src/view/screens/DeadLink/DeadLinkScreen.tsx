import type { ScreenProps } from '@/navigation/types';
import { MissingScreen } from '@/view/features/Missing';

const WORDS = {
  nobody: {
    title: 'This link leads nowhere',
    message: 'Check that you have the whole address.',
  },
  consumer: {
    title: 'This link is for customers',
    message: 'You are signed in as a vendor.',
  },
  merchant: {
    title: 'This link is for vendors',
    message: 'You are signed in as a customer.',
  },
};

export function DeadLinkScreen({ route }: ScreenProps<'DeadLink'>) {
  return <MissingScreen subject="Link" {...WORDS[route.params?.onlyFor ?? 'nobody']} />;
}
