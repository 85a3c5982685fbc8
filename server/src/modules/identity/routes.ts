import { routes } from '@vendor-wallet/contract';
import { transact } from '../../platform/context.ts';
import { addressOf } from '../../platform/http/request-rates.ts';
import type { Module } from '../../platform/module.ts';
import { sendCode } from './send-code.ts';
import { sweepAccountsWithoutRole, sweepExpired } from './sweep.ts';
import { endSignIns, refreshTokens } from './tokens.ts';

export const identityModule: Module = (api, ctx) => {
  api.handle(
    routes.requestCode,
    ({ body, key, request }) => sendCode(ctx, { ...body, address: addressOf(request) }, key),
    { essential: true, takesNoTurn: true },
  );
  api.handle(routes.refreshTokens, ({ body, key }) => refreshTokens(ctx, body.refreshToken, key), {
    essential: true,
    takesNoTurn: true,
  });
  api.handle(routes.signOut, ({ actor }) =>
    transact(ctx, tx => endSignIns(tx, { id: actor.signInId })),
  );
  return { jobs: [sweepExpired, sweepAccountsWithoutRole] };
};
