import formBody from '@fastify/formbody';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { pageRoute, sendPage } from '../../../platform/http/page.ts';
import { checkOneLine } from '../details/one-line.ts';
import { merchantOfLink, redeemLink } from '../linking.ts';
import { formPage, linkedPage, spentLinkPage } from './html.ts';

export const linkingPath = (token: string): string => `/payout-account/link/${token}`;

const Typed = z.object({ holder: z.string().catch(''), reference: z.string().catch('') });

/** A plug-in of its own, so that only this page takes form posts. Its token stands in for a sign-in. */
export const linkingPage =
  (ctx: Context): FastifyPluginAsync =>
  async scope => {
    await scope.register(formBody);
    scope.route<{ Params: { token: string } }>({
      method: ['GET', 'POST'],
      url: linkingPath(':token'),
      ...pageRoute(),
      async handler({ method, params: { token }, body }, reply) {
        const merchant = await merchantOfLink(ctx, token);
        if (!merchant) {
          return sendPage(reply, 410, spentLinkPage());
        }
        if (method !== 'POST') {
          return sendPage(reply, 200, formPage(merchant.name));
        }
        const typed = Typed.parse({ ...Object(body) });
        const { account, faults: found } = checkOneLine(
          ctx.settings.currency,
          typed.reference,
          typed,
        );
        if (!account) {
          const { holder, ...numbers } = found;
          const faults = { holder: holder ? [holder] : [], reference: Object.values(numbers) };
          return sendPage(reply, 400, formPage(merchant.name, { typed, faults }));
        }
        return (await redeemLink(ctx, merchant.id, token, account))
          ? sendPage(reply, 200, linkedPage(account))
          : sendPage(reply, 410, spentLinkPage());
      },
    });
  };
