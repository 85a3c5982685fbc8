import { changesOf, type Statement, type StatementFigure } from '@vendor-wallet/contract';
import { View } from 'react-native';
import { useMoney } from '@/shared/queries/config';
import { useServerNow } from '@/shared/services/serverClock';
import { formatDayAndTime } from '@/shared/utils/time';
import { layout } from '@/view/assets/styles';
import { Card, Divider, Text } from '@/view/elements';

const MEANINGS: Partial<Record<StatementFigure, string>> = {
  paidInMinor: 'By card or from your bank',
  feesMinor: 'Counted when paid',
};

/** Undoing an earlier month's money can turn a figure round. */
const WHY_REVERSED: Partial<Record<StatementFigure, string>> = {
  paidInMinor: 'An earlier payment was taken back',
  feesMinor: 'Earlier fees became owed again',
  payoutsMinor: 'An earlier payout came back',
};

export function Figures({ statement }: { statement: Statement }) {
  const { format } = useMoney();
  const nowMs = useServerNow(60_000);
  const { openingMinor, closingMinor, coveredMinor, isFinal, asOf, timeZone } = statement;
  return (
    <Card>
      <Line name="Opening balance" amount={format(openingMinor)} variant="strong" />
      <Divider />
      {changesOf(statement).map(({ figure, name, changeMinor }) => (
        <Line
          key={figure}
          name={name}
          detail={(statement[figure] < 0 ? WHY_REVERSED : MEANINGS)[figure]}
          amount={format(changeMinor, { signed: true })}
        />
      ))}
      <Divider />
      <Line
        name={isFinal ? 'Closing balance' : 'Balance so far'}
        detail={isFinal ? undefined : formatDayAndTime(asOf, nowMs, timeZone)}
        amount={format(closingMinor)}
        variant="strong"
      />
      {coveredMinor > 0 && (
        <>
          <Divider />
          <Line
            name="Covered by us"
            detail="Not part of your balance"
            amount={format(coveredMinor)}
          />
        </>
      )}
    </Card>
  );
}

interface LineProps {
  name: string;
  detail?: string;
  amount: string;
  variant?: 'item' | 'strong';
}

function Line({ name, detail, amount, variant = 'item' }: LineProps) {
  return (
    <View accessible testID="statement-line" style={layout.row}>
      <View style={layout.fill}>
        <Text variant={variant}>{name}</Text>
        {!!detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant={variant}>{amount}</Text>
    </View>
  );
}
