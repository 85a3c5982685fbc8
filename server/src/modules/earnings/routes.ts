import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { readOwnMerchant } from '../merchants/index.ts';
import { readStatement } from './statement.ts';
import { requestStatementMail } from './statement-mail.ts';
import { readEarnings } from './takings.ts';

export const earningsModule: Module = (api, ctx) => {
  api.handle(routes.getEarnings, async ({ actor }) =>
    readEarnings(ctx, await readOwnMerchant(ctx, actor)),
  );
  api.handle(routes.getStatement, async ({ actor, params }) =>
    readStatement(ctx, await readOwnMerchant(ctx, actor), params.month),
  );
  api.handle(routes.mailStatement, async ({ actor, params }) =>
    requestStatementMail(ctx, await readOwnMerchant(ctx, actor), params.month),
  );
  return {};
};
