import { isAppPath } from '@vendor-wallet/contract';
import type * as Phone from './links';

/** In a browser, each link loads the page afresh. */
export const onLink: typeof Phone.onLink = listener => {
  const { pathname, search } = window.location;
  listener((isAppPath(pathname) ? pathname : '/') + search);
  return () => {};
};
