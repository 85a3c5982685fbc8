import type { Route } from '@vendor-wallet/contract';
import { withinSignIn } from '@/shared/services/signInScope';
import { storage } from '.';

export interface Attempt {
  key: string;
  /** Whatever its sender needs in order to tell of its outcome, as JSON. */
  about?: unknown;
}

const nameOf = (route: Route) => `attempt:${route.path}`;

/** For each route, the request whose outcome is not known yet. */
export const attempts = {
  read: async (route: Route): Promise<Attempt | null> =>
    JSON.parse((await withinSignIn(storage.getItem(nameOf(route)))) ?? 'null'),
  keep: (route: Route, attempt: Attempt) =>
    withinSignIn(storage.setItem(nameOf(route), JSON.stringify(attempt))),
  forget: (route: Route) => withinSignIn(storage.removeItem(nameOf(route))),
};
