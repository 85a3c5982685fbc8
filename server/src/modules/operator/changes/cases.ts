import { readCase } from '../../cases/index.ts';
import { resolveOrDecline } from '../../disputes/index.ts';
import { parseNumber } from '../input.ts';
import { nothingToDoUnless, type Change } from './plan.ts';

export const resolve: Change = async (tx, { subject, reason }) => {
  const { id, kind } = await readCase(tx, parseNumber('case', subject));
  return {
    subject: `case ${id}`,
    async apply() {
      nothingToDoUnless(await resolveOrDecline(tx, id, reason), `Case ${id} is resolved already.`);
      const declining = kind === 'order_refund' ? ', which declines the request' : '';
      return `Resolve case ${id} (${kind})${declining}. No money moves.`;
    },
  };
};
