import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useRequestPayout } from '@/shared/queries/payouts';
import { serverNow } from '@/shared/services/serverClock';
import { Banner, Facts, Sheet, showToast, Text } from '@/view/elements';
import {
  BankTransferButton,
  nextChargeOf,
  TransferTrouble,
  wordsToAgree,
  type Finances,
} from '@/view/features/Fees';
import { describeBankTransfer } from '@/view/features/Ledger';

interface Props {
  finances: Finances;
  open: boolean;
  onClose: () => void;
}

const ifFeeGoesUnpaid = ({ tradeInArrears }: Finances) =>
  `With no sale or payment before the next fee, ${tradeInArrears ? 'you’ll fall into arrears' : 'your stall will be hidden'}.`;

/** What the emptied balance means, where automatic debit is not on offer. */
function Afterwards({ finances }: { finances: Finances }) {
  if (finances.autoDebit) {
    return (
      <Banner
        tone="success"
        title="Automatic debit is on"
        message="It pays your daily fee whenever your balance is short."
      />
    );
  }
  const byCard = finances.debitsBlocked ? ' Your bank returned a debit, so pay fees by card.' : '';
  return (
    <Banner
      tone="warning"
      title="This empties your balance"
      message={ifFeeGoesUnpaid(finances) + byCard}
    />
  );
}

export function PayoutSheet({ finances, open, onClose }: Props) {
  const { account, autoDebit, debitsBlocked } = finances;
  const { format } = useMoney();
  const request = useRequestPayout(payout => {
    const status = describeBankTransfer(payout).status.toLowerCase();
    showToast(`Payout of ${format(payout.amountMinor)} ${status}`);
    onClose();
  });
  const amount = format(finances.balanceMinor);
  const seen = { expectedAccountId: account?.id };

  function close() {
    request.clearError();
    onClose();
  }

  return (
    <Sheet title="Request payout" open={open} onClose={close}>
      <Facts
        facts={[
          { label: 'Your whole balance', value: amount },
          { label: 'To account', value: account?.maskedReference ?? '—' },
          { label: 'Next daily fee', value: nextChargeOf(finances, serverNow()) },
        ]}
      />
      {account && !autoDebit && !debitsBlocked ? (
        <>
          <View>
            <Text variant="label">Automatic debit keeps your stall trading</Text>
            <Text variant="caption" color="muted">
              {wordsToAgree({ kind: 'automatic' }, finances, account)}
            </Text>
          </View>
          <TransferTrouble request={request} />
          <BankTransferButton
            request={request}
            label={`Pay out ${amount} and turn on automatic debit`}
            onPress={() => request.send({ ...seen, autoDebit: true })}
          />
          <BankTransferButton
            request={request}
            label="Pay out only"
            secondary
            onPress={() => request.send(seen)}
          />
          <Text variant="caption" color="warning" align="center">
            Paying out only leaves nothing for fees. {ifFeeGoesUnpaid(finances)}
          </Text>
        </>
      ) : (
        <>
          <Afterwards finances={finances} />
          <TransferTrouble request={request} />
          <BankTransferButton
            request={request}
            label={`Pay out ${amount}`}
            onPress={() => request.send(seen)}
          />
        </>
      )}
    </Sheet>
  );
}
