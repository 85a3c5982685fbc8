/**
 * Where a browser keeps a sign-in and all that belongs to it. In live mode that is local storage,
 * under an id that is new at each sign-in, so nothing written late can land under the next person.
 * In the sandbox it is the tab's session storage, so that two roles can sit side by side.
 */
import { v4 as uuid } from 'uuid';
import { CannotStore } from '@/shared/services/cannotStore';
import { pageMode } from './pageFacts.web';

export const TOKENS = 'tokens';
export const STORE = 'store:';
const CACHE = `${STORE}queries`;

/** A visit to a checkout page comes back to the tab that it left, and a form is filled in one tab. */
const STAYS_IN_ITS_TAB = /^store:@@remember-(checkout|drafts)$/;

const LIVE = 'live:';
const PRESENT_SIGN_IN = 'live-sign-in';
const NOBODY = 'nobody';

const FULL =
  'This browser has no room to save anything. Clear this site’s data in its settings, and try again.';

/** Undefined while this tab keeps to itself. */
let signInId: string | undefined;

const prefixOf = (id: string | undefined) => (id ? `${LIVE}${id}:` : '');

const areaOf = (name: string, id: string | undefined) =>
  id && !STAYS_IN_ITS_TAB.test(name) ? localStorage : sessionStorage;

const presentSignIn = () => localStorage.getItem(PRESENT_SIGN_IN) ?? NOBODY;

const readOf = (id: string | undefined, name: string) =>
  areaOf(name, id).getItem(prefixOf(id) + name);

const removeOf = (id: string | undefined, name: string) =>
  areaOf(name, id).removeItem(prefixOf(id) + name);

function writeOf(id: string | undefined, name: string, value: string) {
  const write = () => areaOf(name, id).setItem(prefixOf(id) + name, value);
  try {
    write();
  } catch (cause) {
    // Saved answers can be fetched again, so they give up their room.
    if (name === CACHE || readOf(signInId, CACHE) === null) throw new CannotStore(FULL, { cause });
    removeOf(signInId, CACHE);
    writeOf(id, name, value);
  }
}

const namesOf = (id: string | undefined) =>
  (id ? [localStorage, sessionStorage] : [sessionStorage])
    .flatMap(area => Object.keys(area))
    .filter(key => key.startsWith(prefixOf(id)))
    .map(key => key.slice(prefixOf(id).length))
    .filter(name => name === TOKENS || name.startsWith(STORE));

const removeAllOf = (id: string | undefined) => namesOf(id).forEach(name => removeOf(id, name));

function removeOtherSignIns(area: Storage) {
  Object.keys(area)
    .filter(key => key.startsWith(LIVE) && !key.startsWith(prefixOf(signInId)))
    .forEach(key => area.removeItem(key));
}

/** Makes these tokens, with what this tab has stored so far, the sign-in of every tab. */
function share(tokens: string) {
  const id = uuid();
  try {
    writeOf(id, TOKENS, tokens);
    // The cache goes last, since it may have to make room for the rest.
    for (const name of [...namesOf(signInId).filter(other => other !== CACHE), CACHE]) {
      const value = readOf(signInId, name);
      if (value !== null) writeOf(id, name, value);
    }
    localStorage.setItem(PRESENT_SIGN_IN, id);
  } catch (cause) {
    removeAllOf(id);
    throw new CannotStore(FULL, { cause });
  }
  removeAllOf(signInId);
  signInId = id;
  removeOtherSignIns(localStorage);
}

function canShare() {
  try {
    localStorage.setItem(LIVE, '');
    localStorage.removeItem(LIVE);
  } catch (error) {
    // A sign-in that is there already stays in use when the storage fills up.
    const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
    if (!isFull || presentSignIn() === NOBODY) return false;
  }
  return 'locks' in navigator;
}

/** Chooses where this tab keeps things. Throws if the browser lets the site store nothing. */
function open() {
  const savedMode = readOf(undefined, CACHE)?.match(/"mode":"(sandbox|live)"/)?.[1];
  if (pageMode && savedMode && savedMode !== pageMode) removeAllOf(undefined);
  if (pageMode !== 'live' || !canShare()) return;

  // Earlier releases gave each tab a sign-in. The first to reload shares its own, and the others
  // keep theirs until they close.
  const ownTokens = readOf(undefined, TOKENS);
  if (ownTokens === null) {
    signInId = presentSignIn();
    removeOtherSignIns(sessionStorage);
  } else if (presentSignIn() === NOBODY) {
    share(ownTokens);
  }
}

let isOpen = false;
try {
  readOf(undefined, TOKENS);
  isOpen = true;
  open();
} catch {
  // With no room to share it, a tab keeps its sign-in. With no storage at all, the page says so.
}

let hasLeft = false;

const isLeftBehind = () => hasLeft || (signInId !== undefined && signInId !== presentSignIn());

/** What this tab last read or wrote under each name. */
const known = new Map<string, string | null>();

const hasChanged = (name: string) =>
  signInId !== undefined && readOf(signInId, name) !== (known.get(name) ?? null);

/** A tab also looks when it comes back into sight, in case it slept through an event. */
function onNews(look: () => void) {
  const stop = new AbortController();
  for (const type of ['storage', 'visibilitychange']) {
    window.addEventListener(type, look, { signal: stop.signal });
  }
  return () => stop.abort();
}

export const browserStorage = {
  isOpen,
  /** The id of the sign-in that this tab shares with others, if it does. */
  sharedId: () => signInId,
  /** For a page that is about to be replaced. It reads and writes nothing more. */
  leave: () => void (hasLeft = true),
  names: () => namesOf(signInId),

  read(name: string) {
    const value = readOf(signInId, name);
    known.set(name, value);
    return value;
  },

  write(name: string, value: string) {
    // Writing back what was just read would undo whatever another tab has written since.
    if (signInId && known.get(name) === value) return;
    writeOf(signInId, name, value);
    known.set(name, value);
  },

  remove(name: string) {
    removeOf(signInId, name);
    known.delete(name);
  },

  writtenElsewhere: (name: string) => (hasChanged(name) ? readOf(signInId, name) : null),

  onWriteElsewhere: (name: string, listener: () => void) =>
    onNews(() => {
      if (hasChanged(name) && !isLeftBehind()) listener();
    }),

  /** Calls `listener`, once, when another tab has signed in or out. */
  onSignInElsewhere: (listener: (wasSignedIn: boolean) => void) =>
    onNews(() => {
      if (hasLeft || !isLeftBehind()) return;
      hasLeft = true;
      listener(signInId !== NOBODY);
    }),

  keepTokens(tokens: string) {
    if (signInId && readOf(signInId, TOKENS) === null) share(tokens);
    else writeOf(signInId, TOKENS, tokens);
  },

  dropTokens() {
    if (!signInId) return removeOf(undefined, TOKENS);
    localStorage.removeItem(PRESENT_SIGN_IN);
    signInId = NOBODY;
    known.clear();
    [localStorage, sessionStorage].forEach(removeOtherSignIns);
  },
};

/** Does `work` at once. In a tab that is left behind it never settles, as the page is reloading. */
export const unlessLeftBehind = async <Result>(work: () => Result): Promise<Result> =>
  isLeftBehind() ? new Promise(() => {}) : work();
