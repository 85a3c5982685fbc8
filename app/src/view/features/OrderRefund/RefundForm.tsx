import { zodResolver } from '@hookform/resolvers/zod';
import {
  canAskRefund,
  formatAmount,
  REASON_MAX_LENGTH,
  refundableMinorOf,
  typedAmount,
  type Order,
  type Role,
} from '@vendor-wallet/contract';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMoney } from '@/shared/queries/config';
import { RefundReason, useRefundRequest } from '@/shared/queries/orderRefunds';
import { useOnline } from '@/shared/services/connectivity';
import { useWhen } from '@/shared/utils/useWhen';
import { Banner, Button, ErrorBanner, FormField, showToast, Text } from '@/view/elements';
import { RequestBanner } from './RequestBanner';
import { describeGranting, REQUEST_TITLES } from './wording';

interface Props {
  /** The latest copy. */
  order: Order;
  role: Role;
  onDone: () => void;
}

/** Asks for all that an unfinished order holds, or for any part of a collected one. */
export function RefundForm({ order, role, onDone }: Props) {
  const money = useMoney();
  const online = useOnline();
  const { opened, sending, received, isOvertaken, isInDoubt, refusal } = useRefundRequest(
    order,
    role,
  );
  const isRepayment = opened.status === 'collected';
  // It stands still while the sheet closes over an order that has just been refunded.
  const leftMinor = refundableMinorOf(received ? opened : order);
  const amount = typedAmount({ minMinor: 1, maxMinor: leftMinor }, money.currency);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ amountMinor: isRepayment ? amount : z.undefined(), reason: RefundReason }),
    ),
    defaultValues: {
      amountMinor: isRepayment ? formatAmount(leftMinor, money.currency) : undefined,
    },
  });
  const typed = useWatch({ control, name: 'amountMinor' });
  const askedMinor = isRepayment ? amount.safeParse(typed).data : leftMinor;

  useWhen(!!received, () => {
    showToast(`${REQUEST_TITLES[received?.refundRequest?.status ?? 'waiting']}: ${order.number}`);
    onDone();
  });

  if (isOvertaken) {
    return (
      <>
        <Text>Another request for this order got there first. Nothing more was asked for.</Text>
        <RequestBanner order={order} role={role} />
      </>
    );
  }
  const isPossible = canAskRefund(order, role) && isRepayment === (order.status === 'collected');
  if (!isPossible && !received) {
    const now = order.status === opened.status ? 'refunded' : order.status;
    return <Text>This order is {now} now, so nothing was asked for.</Text>;
  }

  const label = askedMinor ? `Ask to refund ${money.format(askedMinor)}` : 'Ask for the refund';
  return (
    <>
      <Text variant="detail" color="muted">
        {isRepayment ? 'Support decides' : 'The order is on hold until support decides'}, which can
        be at once. If they agree, {describeGranting(opened, role)}.
      </Text>
      {isRepayment && (
        <FormField
          control={control}
          name="amountMinor"
          label="Amount"
          hint={`Up to ${money.format(leftMinor)}`}
          prefix={money.currency.symbol}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <FormField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder={role === 'merchant' ? 'The customer sees this' : 'The vendor sees this'}
        countTo={REASON_MAX_LENGTH}
      />
      {isInDoubt && (
        <Banner
          tone="warning"
          title="We don’t know yet if it arrived"
          message="If it does, the order will show it. Sending it again never refunds twice."
        />
      )}
      <ErrorBanner error={refusal} />
      <Button
        label={online ? label : 'Waiting for a signal'}
        variant="danger"
        size="large"
        movesMoney
        labelFollowsInput={isRepayment}
        disabled={!online}
        busy={sending.isPending || !!received}
        onPress={handleSubmit(asked => sending.mutate(asked))}
      />
    </>
  );
}
