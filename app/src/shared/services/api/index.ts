import type { Route, RouteInput, RouteOutput } from '@vendor-wallet/contract';
import type { z } from 'zod';
import { isRefusal } from './errors';
import { exchange, type RequestParts } from './exchange';
import { currentSessionToken, renewSessionToken } from './sessionToken';

export { fieldFaultOf, isRefusal, mayHaveTakenEffect, messageOf, Refusal } from './errors';

/** The first may only bring the token that another tab left hours ago. */
const MAX_RENEWALS = 2;

export type BodyOf<R extends Route> = z.input<R['body']>;

type Input<R extends Route> = RouteInput<R> &
  (R extends { upload: true } ? { photo: Blob } : unknown) & { signal?: AbortSignal };

type Arguments<R extends Route> =
  Record<string, never> extends Input<R> ? [input?: Input<R>] : [input: Input<R>];

/**
 * Calls a route of the contract: `api(routes.getMerchant, { params: { id } })`.
 * Rejects with a `Refusal` or an `UnknownOutcome`, and never settles once its sign-in is over.
 */
export function api<R extends Route>(route: R, ...[input]: Arguments<R>): Promise<RouteOutput<R>> {
  return callRoute(route, (input ?? {}) as RequestParts);
}

/** `api` for code that is generic over its route, where the input's type cannot be worked out. */
export async function callRoute<R extends Route>(
  route: R,
  parts: RequestParts,
): Promise<RouteOutput<R>> {
  let sessionToken = currentSessionToken();
  // A public route needs no token, but with one it limits the person and not their address.
  if (route.access === 'public') return exchange(route, parts, sessionToken);
  for (let renewals = 0; ; renewals++) {
    try {
      return await exchange(route, parts, sessionToken);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized') || renewals === MAX_RENEWALS) throw error;
      sessionToken = await renewSessionToken(sessionToken);
      if (!sessionToken) throw error;
    }
  }
}
