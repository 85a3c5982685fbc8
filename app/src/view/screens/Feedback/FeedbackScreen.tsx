import { zodResolver } from '@hookform/resolvers/zod';
import { FEEDBACK_MAX_LENGTH } from '@vendor-wallet/contract';
import HiddenIcon from 'lucide-static/icons/eye-off.svg';
import { useForm } from 'react-hook-form';
import { Feedback, useSendFeedback } from '@/shared/queries/feedback';
import {
  Banner,
  Card,
  describeSaved,
  FormField,
  SaveFooter,
  Screen,
  showToast,
  useFormExit,
} from '@/view/elements';

export function FeedbackScreen() {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(Feedback),
    defaultValues: { text: '', contact: '' },
  });
  const sending = useSendFeedback(() => showToast('Thank you. Your feedback was sent.'));
  const progress = describeSaved(sending.savedSoFar, 'your feedback reached us');
  useFormExit({ unsaved: formState.isDirty, progress, done: sending.isSuccess });
  const submit = handleSubmit(body => sending.mutate(body));

  return (
    <Screen
      title="Feedback"
      footer={<SaveFooter label="Send" onPress={submit} saving={sending} progress={progress} />}
    >
      <Banner
        tone="info"
        icon={HiddenIcon}
        message="We keep this with no link to your account. For help with an order, report a problem on that order."
      />
      <Card>
        <FormField
          control={control}
          name="text"
          label="Your feedback"
          placeholder="What works, and what gets in your way?"
          multiline
          countTo={FEEDBACK_MAX_LENGTH}
        />
        <FormField
          control={control}
          name="contact"
          label="Contact (optional)"
          hint="An email or a phone number, if you’d like a reply."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
