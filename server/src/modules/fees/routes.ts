import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { listBankTransfers } from '../bank/index.ts';
import { chargeDailyFees } from './charge.ts';
import { payOwedByDebit } from './debits.ts';
import { readStatement } from './statement.ts';
import { warnOfUncoveredFees, watchCoveredFees } from './warn.ts';

export const feesModule: Module = (api, ctx) => {
  api.handle(routes.listFees, ({ actor, query }) => readStatement(ctx, actor, query.page));
  api.handle(routes.payFees, async ({ actor, key }) => {
    await payOwedByDebit(ctx, actor.walletId, key);
    return readStatement(ctx, actor);
  });
  api.handle(routes.listFeeDebits, ({ actor, query }) =>
    listBankTransfers(ctx, { kind: 'debit', walletId: actor.walletId }, query),
  );
  return { jobs: [chargeDailyFees, warnOfUncoveredFees, watchCoveredFees] };
};
