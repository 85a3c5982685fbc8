import { Refusal } from '../../../platform/refusal.ts';
import { readCase, resolveCases } from '../../cases/index.ts';
import { readOrder } from '../../orders/index.ts';
import { recordGatewayRefund } from '../../topups/index.ts';
import { parseNumber } from '../input.ts';
import { needed, type Change } from './plan.ts';

export const resolve: Change = async (tx, { subject, reason }) => {
  const { id, kind, orderId } = await readCase(tx, parseNumber('case', subject));
  // This case opens only once, and is all that points at the order's held money.
  if (kind === 'order_overdue' && orderId && !(await readOrder(tx, 'operator', orderId)).endedAt) {
    throw new Refusal(
      'invalid_state',
      `Order ${orderId} still holds money. Refund it or mark it collected.`,
    );
  }
  return {
    subject: `case ${id}`,
    async apply() {
      needed((await resolveCases(tx, { id }, reason)).length, `Case ${id} is resolved already.`);
      return `Resolve case ${id} (${kind}). No money moves.`;
    },
  };
};

export const gatewayRefund: Change = async (tx, { subject, reason }) => {
  const id = parseNumber('case', subject);
  return {
    subject: `case ${id}`,
    async apply() {
      needed(await recordGatewayRefund(tx, id, reason), `Case ${id} is resolved already.`);
      return `Record that the charge of case ${id} was refunded at the gateway. No wallet changes.`;
    },
  };
};
