import { routes, type Tokens } from '@vendor-wallet/contract';
import { v4 as uuid } from 'uuid';
import type { HeldTokens } from '@/shared/services/device/tokenVault';
import { forgetSignIn, heldTokens, keepTokens } from '@/shared/services/signIn';
import { onSignInChange, withinSignIn } from '@/shared/services/signInScope';
import { isRefusal } from './errors';
import { exchange } from './exchange';

let rotation: Promise<void> | undefined;

onSignInChange(() => (rotation = undefined));

export const currentSessionToken = () => heldTokens()?.sessionToken;

/** The token to use in place of one that the server refused. All who ask at once share one refresh. */
export async function renewSessionToken(refused: string | undefined) {
  const tokens = heldTokens();
  if (tokens && tokens.sessionToken === refused) {
    rotation ??= withinSignIn(rotate(tokens)).finally(() => (rotation = undefined));
    await rotation;
  }
  return currentSessionToken();
}

const refresh = ({ refreshToken, refreshKey }: HeldTokens) =>
  exchange(routes.refreshTokens, { body: { refreshToken }, key: refreshKey });

async function rotate(held: HeldTokens) {
  // If the reply is lost, only this key lets the token be used again, so it is stored first.
  const tokens = { ...held, refreshKey: held.refreshKey ?? uuid() };
  await keepTokens(tokens);
  try {
    await keepTokens(await refresh(tokens));
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) throw error;
    await forgetSignIn({ wasRefused: true });
  }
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
