import type { Route } from '@vendor-wallet/contract';
import { otherTabs } from '@/shared/services/device/otherTabs';
import { withinSignIn } from '@/shared/services/signInScope';
import { onStoredElsewhere, storage } from '.';

export interface Attempt {
  key: string;
  /** Whatever its sender needs in order to tell of its outcome, as JSON. */
  about?: unknown;
}

const nameOf = (route: Route) => `attempt:${route.path}`;

/** A request may have to renew its token and go again, and each of those can take 15 seconds. */
const turnAt = (route: Route) => ({ name: nameOf(route), limitMs: 90_000 });

const read = async (route: Route): Promise<Attempt | null> =>
  JSON.parse((await withinSignIn(storage.getItem(nameOf(route)))) ?? 'null');

/** For each route, the request whose outcome is not known yet. A browser's tabs have one between them. */
export const attempts = {
  read,

  keep: (route: Route, attempt: Attempt) =>
    withinSignIn(storage.setItem(nameOf(route), JSON.stringify(attempt))),

  /** Another tab may have settled this key already, and stored the next. */
  async forget(route: Route, key: string) {
    if ((await read(route))?.key === key) await withinSignIn(storage.removeItem(nameOf(route)));
  },

  /** Gives null, and leaves `send` uncalled, while another tab is sending or settling one. */
  sendAlone: <Result>(route: Route, send: () => Promise<Result>) =>
    withinSignIn(otherTabs.ifFree(turnAt(route), send)),

  /** Waits for the tab that is sending, so that a request on its way is not withdrawn. */
  settleInTurn: <Result>(route: Route, settle: () => Promise<Result>) =>
    withinSignIn(otherTabs.inTurn(turnAt(route), settle)),

  onChangeElsewhere: (route: Route, listener: () => void) =>
    onStoredElsewhere(nameOf(route), listener),
};
