import { routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { checkCode, signIn, updateUser } from '../identity/index.ts';
import { askForClosure, deleteAccount } from './deletion.ts';
import { storeFeedback } from './feedback.ts';
import { chooseRole, readProfile } from './profile.ts';
import { changeMerchant, setUpMerchant } from './merchant.ts';
import { describeWallet } from './wallet.ts';

/** The routes that span several modules. */
export const accountModule: Module = (api, ctx) => {
  api.handle(routes.verifyCode, async ({ body, request }) => {
    await checkCode(ctx, body.email, body.code, request.ip);
    const { user, tokens } = await signIn(ctx, body.email);
    return { ...tokens, user: user.role && (await readProfile(ctx, user.id)) };
  });
  api.handle(routes.chooseRole, async ({ actor, body }) => {
    await chooseRole(ctx, actor.userId, body);
    return readProfile(ctx, actor.userId);
  });
  api.handle(routes.getMe, ({ actor }) => readProfile(ctx, actor.userId));
  api.handle(routes.updateMe, async ({ actor, body }) => {
    await updateUser(ctx, actor.userId, body);
    return readProfile(ctx, actor.userId);
  });
  api.handle(routes.deleteMe, ({ actor }) => deleteAccount(ctx, actor));
  api.handle(routes.askForClosure, ({ actor }) => askForClosure(ctx, actor.userId));
  api.handle(routes.sendFeedback, ({ body, request }) => storeFeedback(ctx, body, request.ip));
  api.handle(routes.getWallet, ({ actor }) => describeWallet(ctx, actor));
  api.handle(routes.createMerchant, ({ actor, body }) => setUpMerchant(ctx, actor, body));
  api.handle(routes.updateMerchant, ({ actor, params, body }) =>
    changeMerchant(ctx, actor, params.id, body),
  );
  return {};
};
