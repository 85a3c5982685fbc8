import { isAppPath } from '@vendor-wallet/contract';
import type * as Phone from './links';

/** In a browser, each link loads the page afresh. */
export const onLink: typeof Phone.onLink = listener => {
  const { pathname, search } = window.location;
  // The navigator gives a state to each entry of the history that it has shown.
  const isRevisit = window.history.state !== null;
  listener((isAppPath(pathname) ? pathname : '/') + search, isRevisit);
  return () => {};
};
