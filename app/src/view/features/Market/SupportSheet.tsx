import { mailtoOf } from '@vendor-wallet/contract';
import MailIcon from 'lucide-static/icons/mail.svg';
import { useState } from 'react';
import { useMarket } from '@/shared/queries/config';
import { openInAnotherApp } from '@/shared/services/device/pageLinks';
import { Button, FieldError, Sheet, Text } from '@/view/elements';

export function SupportSheet(props: { open: boolean; onClose: () => void }) {
  return (
    <Sheet {...props} title="Support">
      <WayToWrite />
    </Sheet>
  );
}

/** The address comes first, since a browser cannot tell whether a mail app took the link. */
function WayToWrite() {
  const { name, supportEmail } = useMarket();
  const [hasFailed, setHasFailed] = useState(false);
  if (!supportEmail) {
    return <Text color="muted">The address will show here once the app has a signal.</Text>;
  }
  const write = async () => setHasFailed(!(await openInAnotherApp(mailtoOf(supportEmail))));
  return (
    <>
      <Text color="muted">For help with {name}, write to:</Text>
      <Text variant="strong" selectable>
        {supportEmail}
      </Text>
      {hasFailed && <FieldError message="No mail app opened. Hold the address to copy it." />}
      <Button label="Write an email" icon={MailIcon} size="large" onPress={write} />
    </>
  );
}
