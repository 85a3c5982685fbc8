import { readCase, resolveByHand } from '../../cases/index.ts';
import { recordGatewayRefund } from '../../topups/index.ts';
import { parseNumber } from '../input.ts';
import { nothingToDoUnless, type Change } from './plan.ts';

export const resolve: Change = async (tx, { subject, reason }) => {
  const { id, kind } = await readCase(tx, parseNumber('case', subject));
  return {
    subject: `case ${id}`,
    async apply() {
      nothingToDoUnless(await resolveByHand(tx, id, reason), `Case ${id} is resolved already.`);
      return `Resolve case ${id} (${kind}). No money moves.`;
    },
  };
};

export const gatewayRefund: Change = async (tx, { subject, reason }) => {
  const id = parseNumber('case', subject);
  return {
    subject: `case ${id}`,
    async apply() {
      nothingToDoUnless(
        await recordGatewayRefund(tx, id, reason),
        `Case ${id} is resolved already.`,
      );
      return `Record that the charge of case ${id} was refunded at the gateway. No wallet changes.`;
    },
  };
};
