import { useEffect } from 'react';
import { useMoney } from '@/shared/queries/config';
import { refreshFees } from '@/shared/queries/fees';
import { serverNow } from '@/shared/services/serverClock';
import { Banner, Facts, Text } from '@/view/elements';
import { AmountTiles, PayByCardButton, type CardPayment } from '@/view/features/TopUp';
import { cardOffers } from './cardOffers';
import { feesCovered, freeDaysAhead } from './cover';
import type { Finances } from './useFinances';
import { daysInWords } from './wording';

interface Props {
  finances: Finances;
  payment: CardPayment;
  chosenMinor: number | undefined;
  onChoose: (amountMinor: number) => void;
}

export function ByCard({ finances, payment, chosenMinor, onChoose }: Props) {
  const { balanceMinor, owedMinor, cardWaitsFor } = finances;
  const { format } = useMoney();

  // What a card may pay moves with time, and with payments from another phone.
  useEffect(() => {
    if (payment.open) refreshFees();
  }, [payment.open, balanceMinor, cardWaitsFor]);

  const { offers, note } = cardOffers(finances);
  const offer = offers.find(({ amountMinor }) => amountMinor === chosenMinor) ?? offers[0];
  if (!offer) return <Banner tone="info" title="You can’t pay by card right now" message={note} />;

  const { amountMinor } = offer;
  const days =
    freeDaysAhead(finances, serverNow()) +
    feesCovered(balanceMinor + amountMinor - owedMinor, finances);
  return (
    <>
      <AmountTiles
        options={offers}
        chosenMinor={amountMinor}
        disabled={payment.phase === 'sending'}
        onChoose={onChoose}
      />
      {!!note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      <Facts
        facts={[
          owedMinor > 0
            ? { label: 'Owed, and paid first', value: format(owedMinor) }
            : { label: 'Balance now', value: format(balanceMinor) },
          { label: 'Covered after paying', value: daysInWords(days) },
        ]}
      />
      <PayByCardButton
        // Amounts that change by themselves make a new button, which waits before it takes a tap.
        key={offers.map(each => each.amountMinor).join()}
        payment={payment}
        label={`Pay ${format(amountMinor)} by card`}
        onPress={() => payment.start(amountMinor)}
      />
    </>
  );
}
