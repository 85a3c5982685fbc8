import { Refusal } from '../../../platform/refusal.ts';
import { readCase, resolveCases, type CaseKind } from '../../cases/index.ts';
import { recordGatewayRefund } from '../../topups/index.ts';
import { parseNumber } from '../input.ts';
import { needed, type Change } from './plan.ts';

/** These cases open only once, and are all that points at their money. */
const HOLDING_MONEY: Partial<Record<CaseKind, string>> = {
  order_overdue: 'Its order still holds money. Refund it or mark it collected.',
  missing_webhook:
    'Its top-up is paid and not credited. Have the webhook sent again, or refund the charge and run "gateway-refund".',
  stranded_payment:
    'A card may have been charged. Refund the charge at the gateway and run "gateway-refund".',
};

export const resolve: Change = async (tx, { subject, reason }) => {
  const { id, kind, userId, resolvedAt } = await readCase(tx, parseNumber('case', subject));
  // A charge that is nobody's may be for something else that shares the gateway's account.
  if (HOLDING_MONEY[kind] && userId && !resolvedAt) {
    throw new Refusal('invalid_state', HOLDING_MONEY[kind]);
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
