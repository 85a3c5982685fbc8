import { routes, type Tokens } from '@vendor-wallet/contract';
import { v4 as uuid } from 'uuid';
import { otherTabs } from '@/shared/services/device/otherTabs';
import type { HeldTokens } from '@/shared/services/device/tokenVault';
import { forgetSignIn, heldTokens, keepTokens, rereadTokens } from '@/shared/services/signIn';
import { onSignInChange, withinSignIn } from '@/shared/services/signInScope';
import { isRefusal } from './errors';
import { exchange } from './exchange';

const REFRESHING = { name: 'refresh', limitMs: 20_000 };

let rotation: Promise<void> | undefined;

onSignInChange(() => (rotation = undefined));

export const currentSessionToken = () => heldTokens()?.sessionToken;

/**
 * The token to use in place of one that the server refused. All who ask at once share one
 * refresh, in whichever tab they are.
 */
export async function renewSessionToken(refused: string | undefined) {
  if (refused && refused === currentSessionToken()) {
    rotation ??= withinSignIn(otherTabs.inTurn(REFRESHING, () => rotate(refused))).finally(
      () => (rotation = undefined),
    );
    await rotation;
  }
  return currentSessionToken();
}

const refresh = ({ refreshToken, refreshKey }: HeldTokens) =>
  exchange(routes.refreshTokens, { body: { refreshToken }, key: refreshKey });

async function rotate(refused: string) {
  const held = await rereadTokens();
  if (held?.sessionToken !== refused) return;
  // If the reply is lost, only this key lets the token be used again, so it is stored first.
  const tokens = { ...held, refreshKey: held.refreshKey ?? uuid() };
  await keepTokens(tokens);
  const renewed = await refresh(tokens).catch((error: unknown) => {
    if (!isRefusal(error, 'unauthorized')) throw error;
  });
  // A tab that slept through its turn has a stale answer, which must not replace newer tokens.
  if ((await rereadTokens())?.refreshToken !== tokens.refreshToken) return;
  await (renewed ? keepTokens(renewed) : forgetSignIn({ wasRefused: true }));
}

/** Has the server end a sign-in that this device has forgotten already. */
export async function revokeTokens(tokens: HeldTokens) {
  const signOutWith = ({ sessionToken }: Tokens) => exchange(routes.signOut, {}, sessionToken);
  try {
    await signOutWith(tokens);
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) throw error;
    await signOutWith(await refresh(tokens));
  }
}
