import { IdInput } from '@vendor-wallet/contract';
import { useEffect } from 'react';
import { linkArrived, returnLinkArrived } from '@/shared/redux/link';
import { store, useAppSelector } from '@/shared/redux/store';
import { onLink } from '@/shared/services/device/links';
import { screenAt } from './addresses';

/** The two forms in which a checkout's return page names its top-up. */
const RETURN_LINK = /^\/(?:\?topup=|app\/topups\/)([\w-]+)/;

function receive(path: string, isRevisit = false) {
  // After a sign-out, Back finds the last person's addresses. A link that waits is stored already.
  if (isRevisit && store.getState().session.stage === 'signedOut') return;
  const topUpId = IdInput.safeParse(RETURN_LINK.exec(path)?.[1]).data;
  if (topUpId) store.dispatch(returnLinkArrived(topUpId));
  else if (screenAt(path)) store.dispatch(linkArrived(path));
}

/** Outlasts each sign-in and a crash, so that the link that launched the app is heard only once. */
export function IncomingLinks() {
  const restored = useAppSelector(state => state.restored);
  useEffect(() => (restored ? onLink(receive) : undefined), [restored]);
  return null;
}
