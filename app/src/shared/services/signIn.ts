/** What this device holds of a sign-in: its tokens, its user and all that was cached under it. */
import type { Tokens, User } from '@vendor-wallet/contract';
import { forgetPrivateQueries } from '@/shared/queries/client';
import { signedIn, signedOut, userChanged } from '@/shared/redux/session';
import { store } from '@/shared/redux/store';
import { tokenVault } from './device/tokenVault';
import { storage } from './storage';

let held: Tokens | null = null;
let endedCount = 0;

export const heldTokens = () => held;

/** Gives a check that holds for as long as the present sign-in lasts. */
export function watchSignIn() {
  const endedBefore = endedCount;
  return () => endedCount === endedBefore;
}

export async function keepTokens(tokens: Tokens) {
  held = tokens;
  await tokenVault.write(tokens);
}

export async function beginSignIn({ user, ...tokens }: Tokens & { user: User | null }) {
  await keepTokens(tokens);
  // An answer to the last person's request may have been cached after they left.
  forgetPrivateQueries();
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

/** Signs out on this device alone, for when the server has ended the sign-in already. */
export async function forgetSignIn() {
  held = null;
  endedCount += 1;
  store.dispatch(signedOut());
  forgetPrivateQueries();
  await Promise.all([tokenVault.clear(), storage.clear()]);
}
