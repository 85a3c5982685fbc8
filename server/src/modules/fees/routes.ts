import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { listBankTransfers } from '../bank/index.ts';
import { chargeDailyFees } from './charge.ts';
import { adoptFee } from './rate-changes.ts';
import { warnOfUncoveredFees, watchCoveredFees } from './warn.ts';

export const feesModule: Module = async (api, ctx) => {
  await adoptFee(ctx, ctx.settings.dailyFeeMinor);
  api.handle(routes.listFeeDebits, ({ actor, query }) =>
    listBankTransfers(ctx, { kind: 'debit', walletId: actor.walletId }, query),
  );
  return { jobs: [chargeDailyFees, warnOfUncoveredFees, watchCoveredFees] };
};
