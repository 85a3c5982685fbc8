/** Where a provider sends the payer. Anyone can open it, so it knows nothing of the payment. */
import { APP_SCHEME, ById, checkoutReturnPath, ReturnTo } from '@vendor-wallet/contract';
import escape from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import type { z } from 'zod';
import { page, pageRoute, publicPath, sendPage } from '../../platform/http/page.ts';
import type { Settings } from '../../platform/settings.ts';

const Params = ById.extend({ returnTo: ReturnTo.optional() });
type Params = z.output<typeof Params>;

const LABELS = { phone: 'Open the app', browser: 'Continue in the browser' };

function html(settings: Settings, { id, returnTo }: Params) {
  const addresses = {
    phone: `${APP_SCHEME}://topups/${id}`,
    browser: `${publicPath(settings, '/')}?topup=${id}`,
  };
  const link = (to: ReturnTo, look = '') =>
    `<a class="button ${look}" href="${escape(addresses[to])}">${LABELS[to]}</a>`;
  return page(
    'Back to your wallet',
    `<p>Your wallet shows how this top-up went.</p>
    ${returnTo ? link(returnTo) : link('phone') + link('browser', 'secondary')}`,
    { goesTo: returnTo && addresses[returnTo] },
  );
}

/** A plug-in of its own, because some providers post a form to it, which it leaves unread. */
export const returnPage =
  (settings: Settings): FastifyPluginAsync =>
  async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, done) => done(null));
    scope.route<{ Params: Params }>({
      method: ['GET', 'POST'],
      url: `${checkoutReturnPath(':id')}/:returnTo?`,
      ...pageRoute({ params: Params }),
      handler: ({ params }, reply) => sendPage(reply, 200, html(settings, params)),
    });
  };
