import formBody from '@fastify/formbody';
import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { pageRoute, sendPage } from '../../../platform/http/page.ts';
import { schemesOf } from '../details/account.ts';
import { checkDetails } from '../details/check.ts';
import { merchantOfLink, redeemLink } from '../linking.ts';
import { formPage, linkedPage, reviewPage, spentLinkPage } from './html.ts';

export const linkingPath = (token: string): string => `/payout-account/link/${token}`;

/** Far more than any field holds. A field that is longer, or sent twice, counts as empty. */
const Posted = z.record(z.string(), z.string().max(500).catch('')).catch({});

async function answer(
  ctx: Context,
  token: string,
  posted?: Record<string, string>,
): Promise<[status: number, html: string]> {
  const { currency } = ctx.settings;
  const schemes = schemesOf(currency);
  const typed = { ...posted, scheme: schemes.find(each => each === posted?.scheme) ?? schemes[0] };
  const { account, faults } = checkDetails(currency, typed);
  if (account && posted?.step === 'link') {
    return (await redeemLink(ctx, token, account))
      ? [200, linkedPage(account)]
      : [410, spentLinkPage()];
  }
  const merchant = await merchantOfLink(ctx, token);
  if (!merchant) {
    return [410, spentLinkPage()];
  }
  if (!posted || posted.step === 'change') {
    return [200, formPage(merchant, schemes, { typed })];
  }
  return account
    ? [200, reviewPage(merchant, account)]
    : [400, formPage(merchant, schemes, { typed, faults })];
}

/** A plug-in of its own, so that only this page takes form posts. Its token stands in for a sign-in. */
export const linkingPage =
  (ctx: Context): FastifyPluginAsync =>
  async scope => {
    await scope.register(formBody);
    scope.route<{ Params: { token: string } }>({
      method: ['GET', 'POST'],
      url: linkingPath(':token'),
      ...pageRoute(),
      async handler({ method, params, body }, reply) {
        const posted = method === 'POST' ? Posted.parse({ ...Object(body) }) : undefined;
        return sendPage(reply, ...(await answer(ctx, params.token, posted)));
      },
    });
  };
