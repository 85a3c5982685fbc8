import type { Route } from '@vendor-wallet/contract';
import { v4 as uuid } from 'uuid';
import { onSignInChange } from '@/shared/services/signInScope';
import { callRoute, type BodyOf } from '.';

const unconfirmedKeys = new Map<string, string>();

onSignInChange(() => unconfirmedKeys.clear());

/** Sends a request under one key until it succeeds, so that trying again cannot repeat its effect. */
export async function sendOnce<R extends Route & { takesKey: true }>(route: R, body: BodyOf<R>) {
  const request = JSON.stringify([route.path, body]);
  const key = unconfirmedKeys.get(request) ?? uuid();
  unconfirmedKeys.set(request, key);
  await callRoute(route, { body, key });
  unconfirmedKeys.delete(request);
}
