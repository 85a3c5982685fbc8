/** This tab's use of its shelf, and what it notices of the other tabs that share it. */
import { beginShared, chooseShelf, endShared, presentId } from './chooseShelf.web';
import { SAVED_ANSWERS, TOKENS } from './shelf.web';

let shelf = chooseShelf();
let hasLeft = false;

/** What this tab last read or wrote under each name. */
const known = new Map<string, string | null>();

const isLeftBehind = () => hasLeft || (!!shelf.id && shelf.id !== presentId());

const hasChanged = (name: string) => !!shelf.id && shelf.read(name) !== (known.get(name) ?? null);

/** Saved answers can be fetched again, so they give up their room to anything else. */
function writeMakingRoom(name: string, value: string) {
  try {
    shelf.write(name, value);
  } catch (error) {
    if (name === SAVED_ANSWERS) throw error;
    shelf.remove(SAVED_ANSWERS);
    shelf.write(name, value);
  }
}

/** A tab also looks when it comes back into sight, in case it slept through an event. */
function onNews(look: () => void) {
  const stop = new AbortController();
  for (const type of ['storage', 'visibilitychange']) {
    window.addEventListener(type, look, { signal: stop.signal });
  }
  return () => stop.abort();
}

export const browserStorage = {
  /** The id of the sign-in that this tab shares with others, if it does. */
  sharedId: () => shelf.id,
  /** For a page that is about to be replaced. It reads and writes nothing more. */
  leave: () => void (hasLeft = true),
  names: () => shelf.names(),

  read(name: string) {
    const value = shelf.read(name);
    known.set(name, value);
    return value;
  },

  write(name: string, value: string) {
    // Writing back what was just read would undo whatever another tab has written since.
    if (shelf.id && known.get(name) === value) return;
    writeMakingRoom(name, value);
    known.set(name, value);
  },

  remove(name: string) {
    shelf.remove(name);
    known.delete(name);
  },

  writtenElsewhere: (name: string) => (hasChanged(name) ? shelf.read(name) : null),

  onWriteElsewhere: (name: string, listener: () => void) =>
    onNews(() => {
      if (hasChanged(name) && !isLeftBehind()) listener();
    }),

  /** Calls `listener` when another tab has signed in or out, until this one leaves. */
  onSignInElsewhere: (listener: () => void) =>
    onNews(() => {
      if (!hasLeft && isLeftBehind()) listener();
    }),

  keepTokens(tokens: string) {
    if (shelf.id && shelf.read(TOKENS) === null) shelf = beginShared(tokens, shelf);
    else writeMakingRoom(TOKENS, tokens);
  },

  dropTokens() {
    if (!shelf.id) return shelf.remove(TOKENS);
    shelf = endShared();
    known.clear();
  },
};

/** Does `work` at once. In a tab that is left behind it never settles, as the page is reloading. */
export const unlessLeftBehind = async <Result>(work: () => Result): Promise<Result> =>
  isLeftBehind() ? new Promise(() => {}) : work();
