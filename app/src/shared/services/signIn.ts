/** What this device holds of a sign-in: its tokens, its user and all that was cached under it. */
import type { Tokens, User } from '@vendor-wallet/contract';
import { signedIn, signedOut, userChanged } from '@/shared/redux/session';
import { store } from '@/shared/redux/store';
import { notifications } from './device/notifications';
import { tokenVault, type HeldTokens } from './device/tokenVault';
import { announceSignInChange, withinSignIn } from './signInScope';
import { storage } from './storage';

let held: HeldTokens | null = null;

export const heldTokens = () => held;

export async function keepTokens(tokens: HeldTokens) {
  held = tokens;
  await withinSignIn(tokenVault.write(tokens));
}

/** Takes up the tokens that another tab has renewed meanwhile. */
export async function rereadTokens() {
  const stored = await withinSignIn(tokenVault.read());
  held = held && (stored ?? held);
  return held;
}

export async function beginSignIn({ user, ...tokens }: Tokens & { user: User | null }) {
  await withinSignIn(tokenVault.write(tokens));
  held = tokens;
  announceSignInChange();
  store.dispatch(signedIn());
  store.dispatch(userChanged(user));
}

/** At start the vault decides whether someone is signed in, whatever the saved state says. */
export async function resumeSignIn() {
  held = await tokenVault.read();
  const remembered = store.getState().session.stage !== 'signedOut';
  if (held && !remembered) store.dispatch(signedIn());
  if (!held && remembered) await forgetSignIn();
}

/** Signs out on this device alone. With `wasRefused`, Welcome says that the server ended it. */
export async function forgetSignIn({ wasRefused = false } = {}) {
  held = null;
  store.dispatch(signedOut({ wasRefused }));
  announceSignInChange();
  await Promise.all([tokenVault.clear(), storage.clear(), notifications.dismissAll()]);
}
