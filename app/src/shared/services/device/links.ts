import { APP_PATH, APP_SCHEME, isAppPath } from '@vendor-wallet/contract';
import { Linking } from 'react-native';
import { serverUrl } from '@/config';

const OWN_SCHEME = new RegExp(`^${APP_SCHEME}:/*`, 'i');

/** After our own scheme, `app/` may be left out. */
function pathOf(url: string) {
  if (url.startsWith(`${serverUrl}/`)) return url.slice(serverUrl.length);
  if (!OWN_SCHEME.test(url)) return undefined;
  const path = url.replace(OWN_SCHEME, '/');
  return isAppPath(path) ? path : APP_PATH + path;
}

/**
 * Hears the path of the link that launched the app, and of each later one, until it is stopped.
 * `isRevisit` marks a browser's reload, Back or Forward.
 */
export function onLink(listener: (path: string, isRevisit?: boolean) => void): () => void {
  function read(url: string | null | undefined) {
    const path = url && pathOf(url.replace(/#.*/, ''));
    if (path) listener(path);
  }
  Linking.getInitialURL().then(read, () => {});
  const links = Linking.addEventListener('url', ({ url }) => read(url));
  return () => links.remove();
}
