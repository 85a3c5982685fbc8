import { routes, type Tokens } from '@vendor-wallet/contract';
import { forgetSignIn, heldTokens, keepTokens } from '@/shared/services/signIn';
import { isRefusal } from './errors';
import { exchange } from './exchange';

let rotation: Promise<void> | undefined;

export const currentSessionToken = () => heldTokens()?.sessionToken;

/**
 * The token to use in place of one that the server refused, or undefined if the sign-in has ended.
 * Everyone who asks at the same time shares one refresh.
 */
export async function renewSessionToken(refused: string | undefined) {
  const tokens = heldTokens();
  if (tokens && tokens.sessionToken === refused) {
    rotation ??= rotate(tokens).finally(() => (rotation = undefined));
    await rotation;
  }
  return currentSessionToken();
}

async function rotate(old: Tokens) {
  // The person may sign out while the answer is on its way.
  const stillHeld = () => heldTokens() === old;
  try {
    const fresh = await exchange(routes.refreshTokens, {
      body: { refreshToken: old.refreshToken },
    });
    if (stillHeld()) await keepTokens(fresh);
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) throw error;
    if (stillHeld()) await forgetSignIn();
  }
}
