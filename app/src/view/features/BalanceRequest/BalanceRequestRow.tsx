import type { RefundRequest, Wallet } from '@vendor-wallet/contract';
import { useState } from 'react';
import { useWithdrawBalanceRequest } from '@/shared/queries/balanceRequest';
import { useMoney } from '@/shared/queries/config';
import { serverNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { useWhen } from '@/shared/utils/useWhen';
import { Facts, IconRow, Outcome, RowGroup, Sheet, showToast } from '@/view/elements';
import { HeldNote } from './HeldNote';
import { SendButton } from './SendButton';
import { describeRequest } from './wording';

interface Props {
  wallet: Wallet;
  request: RefundRequest;
}

/** How far the wallet's request for its balance has got, if it has one. A tap opens the details. */
export function BalanceRequestRow({ wallet }: { wallet: Wallet }) {
  const request = wallet.refundRequest;
  // The sheet still needs something to show while it slides out after a withdrawal.
  const [sheet, setSheet] = useState<{ open: boolean; opened?: RefundRequest }>({ open: false });
  const shown = request ?? sheet.opened;
  const close = () => setSheet({ ...sheet, open: false });

  useWhen(sheet.open && !request, () => {
    if (sheet.opened?.status === 'requested') showToast('Request withdrawn');
    close();
  });

  return (
    <>
      {request && (
        <Row
          wallet={wallet}
          request={request}
          onPress={() => setSheet({ open: true, opened: request })}
        />
      )}
      <Sheet title="Your balance request" open={sheet.open} onClose={close}>
        {shown && <Details wallet={wallet} request={shown} />}
      </Sheet>
    </>
  );
}

function Row({ wallet, request, onPress }: Props & { onPress: () => void }) {
  const { format } = useMoney();
  const { icon, tone, headline, status } = describeRequest(request, wallet.balanceMinor, format);
  return (
    <RowGroup>
      <IconRow icon={icon} tone={tone} title={headline} detail={status} onPress={onPress} />
    </RowGroup>
  );
}

function Details({ wallet, request }: Props) {
  const { format } = useMoney();
  const withdrawing = useWithdrawBalanceRequest();
  const sums = [
    { label: 'On its way', amountMinor: request.sendingMinor },
    { label: 'To your card', amountMinor: request.sentToCardsMinor },
    { label: 'To your bank', amountMinor: request.sentToBankMinor },
  ].filter(({ amountMinor }) => amountMinor > 0);
  return (
    <>
      <Outcome {...describeRequest(request, wallet.balanceMinor, format)} />
      <Facts
        facts={[
          { label: 'Asked', value: formatDayAndTime(request.requestedAt, serverNow()) },
          ...sums.map(({ label, amountMinor }) => ({ label, value: format(amountMinor) })),
        ]}
      />
      {request.status === 'requested' && (
        <>
          <HeldNote heldMinor={wallet.heldMinor} />
          <SendButton
            label={sums.length > 0 ? 'Keep the rest in my wallet' : 'Withdraw request'}
            variant="outlined"
            change={withdrawing}
          />
        </>
      )}
    </>
  );
}
