/** Keeps what one person began away from the next. Being signed out counts as a sign-in of its own. */
let changes = 0;
const listeners: (() => void)[] = [];

/** For a module that holds something of the present person's, and must drop it when they go. */
export function onSignInChange(listener: () => void) {
  listeners.push(listener);
}

export function announceSignInChange() {
  changes += 1;
  listeners.forEach(listener => listener());
}

const forever = () => new Promise<never>(() => {});

/**
 * Settles as `work` does, or never if someone has signed in or out meanwhile. A rejection would not
 * do, since it would still run the last person's error handlers.
 */
export function withinSignIn<Result>(work: Promise<Result>): Promise<Result> {
  const changesBefore = changes;
  return work.finally(() => (changes === changesBefore ? undefined : forever()));
}
