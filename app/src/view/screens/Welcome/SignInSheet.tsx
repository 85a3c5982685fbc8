import { zodResolver } from '@hookform/resolvers/zod';
import MailIcon from 'lucide-static/icons/mail.svg';
import { useForm } from 'react-hook-form';
import { CodeRequest, useRequestCode } from '@/shared/queries/session';
import { Button, ErrorBanner, FormField, Sheet } from '@/view/elements';
import { CodeStep } from './CodeStep';
import { useSentCode } from './useSentCode';

/** The email and the step are kept out here, so that closing the sheet by accident loses neither. */
export function SignInSheet(sheet: { open: boolean; onClose: () => void }) {
  const [sent, setSent] = useSentCode();
  const request = useRequestCode();
  const form = useForm({
    resolver: zodResolver(CodeRequest),
    defaultValues: { email: sent?.email ?? '' },
  });
  const submit = form.handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email, { onSuccess: code => setSent(code) });
  });

  return (
    <Sheet {...sheet} title={sent ? 'Check your email' : 'Sign in or sign up'}>
      {sent ? (
        <CodeStep sent={sent} onResent={setSent} onChangeEmail={() => setSent(null)} />
      ) : (
        <>
          <FormField
            control={form.control}
            name="email"
            label="Email"
            hint="We’ll send you a six-digit code. No password."
            placeholder="name@example.com"
            icon={MailIcon}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <ErrorBanner error={request.error} />
          <Button label="Send code" size="large" busy={request.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
