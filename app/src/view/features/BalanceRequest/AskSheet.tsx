import type { Wallet } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useRequestBalance } from '@/shared/queries/balanceRequest';
import { useMoney } from '@/shared/queries/config';
import { isSameData } from '@/shared/utils/isSameData';
import { useWhen } from '@/shared/utils/useWhen';
import { Banner, Facts, Sheet, showToast, Text } from '@/view/elements';
import { HeldNote } from './HeldNote';
import { SendButton } from './SendButton';
import { ASK_LABEL } from './wording';

interface Props {
  wallet: Wallet;
  open: boolean;
  onClose: () => void;
}

export function AskSheet(props: Props) {
  return (
    <Sheet title={ASK_LABEL} open={props.open} onClose={props.onClose}>
      <Terms {...props} />
    </Sheet>
  );
}

function Terms({ wallet: { balanceMinor, heldMinor, refundRequest }, open, onClose }: Props) {
  const amount = useMoney().format(balanceMinor);
  const asking = useRequestBalance();
  const [earlier] = useState(refundRequest);

  // The wallet decides, so this also follows a lost reply or another phone.
  useWhen(open && !!refundRequest && !isSameData(refundRequest, earlier), () => {
    showToast('We have your request');
    onClose();
  });

  return (
    <>
      <Facts
        facts={[
          { label: 'Your whole balance', value: amount },
          { label: 'Goes to', value: 'The cards you paid with' },
        ]}
      />
      <Text variant="detail" color="muted">
        It leaves your wallet when support approves, which may be at once. Until then you can spend
        it or withdraw the request.
      </Text>
      <Text variant="detail" color="muted">
        Your newest top-up is refunded first. For anything that no card can take, we’ll email you
        for your bank details.
      </Text>
      <HeldNote heldMinor={heldMinor} />
      {open && balanceMinor === 0 ? (
        <Banner tone="info" message="Your wallet is empty, so there is nothing to send back." />
      ) : (
        <SendButton label={`Ask for ${amount} back`} change={asking} />
      )}
    </>
  );
}
