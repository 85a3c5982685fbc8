/** Serves the app's own files from the device. Every other request goes to the server untouched. */
import { appLinks, isAppPath, RELEASE_MARK } from '@vendor-wallet/contract';
import { addPlugins, createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

const isAppPage = ({ pathname }: URL) => pathname === '/' || isAppPath(pathname);

addPlugins([
  {
    // While servers are being replaced one by one, the page may come from another release than
    // this worker. Its files would not be here, so the worker gives up and is installed again later.
    async fetchDidSucceed({ request, response }) {
      if (isAppPage(new URL(request.url))) {
        const page = await response.clone().text();
        if (!page.includes(RELEASE_MARK)) throw new Error('The page is of another release.');
      }
      return response;
    },
  },
]);
precacheAndRoute([...self.__WB_MANIFEST, { url: '/', revision: RELEASE_MARK }]);
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isAppPage(url),
  createHandlerBoundToURL('/'),
);

// Open tabs have loaded all that they need, and each reloads when it suits its user.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', event => event.waitUntil(self.clients.claim()));

async function openOrder(orderId: string | undefined) {
  // The tab that was used last comes first.
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ url }) => isAppPage(new URL(url)));
  if (!tab) return self.clients.openWindow(orderId ? appLinks.order(orderId) : '/');
  if (orderId) tab.postMessage({ tappedOrderId: orderId });
  return tab.focus();
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openOrder(event.notification.data?.orderId));
});
