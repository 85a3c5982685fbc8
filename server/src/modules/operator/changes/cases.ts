import { PAGE_SIZE } from '@vendor-wallet/contract';
import { readCase } from '../../cases/index.ts';
import { resolveOrDecline } from '../../disputes/index.ts';
import { selectReports } from '../../reports/index.ts';
import { parseNumber } from '../input.ts';
import { nothingToDoUnless, type Change } from './plan.ts';

export const resolve: Change = async (tx, { subject, reason }) => {
  const { id, kind } = await readCase(tx, parseNumber('case', subject));
  const isOfReports = kind === 'stall_report';
  const reports = selectReports(tx, { caseId: id }).limit(PAGE_SIZE);
  return {
    subject: `case ${id}`,
    details: isOfReports ? { latestReports: await reports.execute() } : undefined,
    async apply() {
      nothingToDoUnless(await resolveOrDecline(tx, id, reason), `Case ${id} is resolved already.`);
      const declining = kind === 'order_refund' ? ', which declines the request' : '';
      // Counted once it is closed, so that a report that came since the preview changes the summary.
      const counted = isOfReports ? ` ${(await readCase(tx, id)).summary}` : '';
      return `Resolve case ${id} (${kind})${declining}.${counted} No money moves.`;
    },
  };
};
