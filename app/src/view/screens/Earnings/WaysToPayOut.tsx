import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import type { useRequestPayout } from '@/shared/queries/payouts';
import { space } from '@/view/assets/styles';
import { Banner, Text } from '@/view/elements';
import {
  BankTransferButton,
  MandateWords,
  TransferTrouble,
  uncoveredOutcomeOf,
  wordsToAgree,
  type Finances,
} from '@/view/features/Fees';

const ifFeeGoesUnpaid = (finances: Finances) =>
  `With no sale or payment before the next fee, ${uncoveredOutcomeOf(finances)}.`;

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

export type PayoutRequest = ReturnType<typeof useRequestPayout>;

export function WaysToPayOut({
  finances,
  request,
}: {
  finances: Finances;
  request: PayoutRequest;
}) {
  const { account, autoDebit, debitsBlocked } = finances;
  const amount = useMoney().format(finances.balanceMinor);
  const seen = { expectedAccountId: account?.id };

  if (!account || autoDebit || debitsBlocked) {
    return (
      <>
        <Afterwards finances={finances} />
        <TransferTrouble request={request} />
        <BankTransferButton
          request={request}
          label={`Pay out ${amount}`}
          onPress={() => request.send(seen)}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.mandate}>
        <Text variant="label">Automatic debit keeps your stall trading</Text>
        <MandateWords words={wordsToAgree({ kind: 'automatic' }, finances, account)} />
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
  );
}

const styles = StyleSheet.create({ mandate: { gap: space.pinch } });
