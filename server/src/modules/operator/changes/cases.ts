import { readCase, resolveByHand } from '../../cases/index.ts';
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
