import { routes } from '@vendor-wallet/contract';
import { transact } from '../../platform/context.ts';
import { addressOf } from '../../platform/http/request-rates.ts';
import type { Module } from '../../platform/module.ts';
import { requestBalanceRefund, withdrawBalanceRequest } from '../disputes/index.ts';
import { payOwedByDebit } from '../fees/index.ts';
import { enterCode, updateUser } from '../identity/index.ts';
import { withdrawKey } from '../keys/index.ts';
import { askForClosure, deleteAccount } from './deletion.ts';
import { storeFeedback } from './feedback.ts';
import { describeFees } from './fees.ts';
import { readHistory } from './history.ts';
import { KEY_USES } from './key-uses.ts';
import { chooseRole, readProfile } from './profile.ts';
import { changeMerchant, setUpMerchant } from './merchant.ts';
import { describeWallet } from './wallet.ts';

/** The routes that span several modules. */
export const accountModule: Module = (api, ctx) => {
  api.handle(
    routes.verifyCode,
    async ({ body: { code, ...visitor }, request }) => {
      const address = addressOf(request);
      const { user, tokens } = await enterCode(ctx, { ...visitor, address }, code);
      return { ...tokens, user: user.role && (await readProfile(ctx, user.id)) };
    },
    { essential: true },
  );
  api.handle(routes.chooseRole, async ({ actor, body }) => {
    await chooseRole(ctx, actor.userId, body);
    return readProfile(ctx, actor.userId);
  });
  api.handle(routes.getMe, ({ actor }) => readProfile(ctx, actor.userId));
  api.handle(routes.updateMe, async ({ actor, body }) => {
    await transact(ctx, tx => updateUser(tx, actor.userId, body));
    return readProfile(ctx, actor.userId);
  });
  api.handle(routes.deleteMe, ({ actor, query }) =>
    deleteAccount(ctx, actor.userId, query.withdrawRefundsMinor),
  );
  api.handle(routes.askForClosure, ({ actor }) => askForClosure(ctx, actor.userId));
  api.handle(routes.sendFeedback, ({ actor, body, key }) =>
    storeFeedback(ctx, actor.userId, body, key),
  );
  api.handle(routes.getWallet, ({ actor }) => describeWallet(ctx, actor));
  api.handle(routes.listFees, ({ actor, query }) => describeFees(ctx, actor, query.page));
  api.handle(routes.payFees, async ({ actor, key, body }) => {
    await payOwedByDebit(ctx, actor.walletId, key, body);
    return describeFees(ctx, actor);
  });
  api.handle(routes.listEntries, ({ actor, query }) => readHistory(ctx, actor.walletId, query));
  api.handle(routes.requestRefund, async ({ actor }) => {
    await requestBalanceRefund(ctx, actor.walletId);
    return describeWallet(ctx, actor);
  });
  api.handle(routes.withdrawRefundRequest, async ({ actor }) => {
    await withdrawBalanceRequest(ctx, actor.walletId);
    return describeWallet(ctx, actor);
  });
  api.handle(routes.withdrawKey, async ({ actor: { walletId }, body }) => ({
    outcome: await withdrawKey(ctx, { walletId, ...body }, KEY_USES[body.path]),
  }));
  api.handle(routes.createMerchant, ({ actor, body }) => setUpMerchant(ctx, actor, body));
  api.handle(routes.updateMerchant, ({ actor, params, body }) =>
    changeMerchant(ctx, actor, params.id, body),
  );
  return {};
};
