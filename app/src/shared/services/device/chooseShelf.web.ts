/**
 * Which shelf a tab uses. In live mode all tabs share one, whose id is new at each sign-in, so that
 * nothing written late can land under the next person. In the sandbox each tab has its own, so that
 * two roles can sit side by side.
 */
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { v4 as uuid } from 'uuid';
import { pageMode } from './pageFacts.web';
import { noRoom, SAVED_ANSWERS, Shelf, TOKENS } from './shelf.web';

const PRESENT_ID = 'live-sign-in';
const NOBODY = 'nobody';
const PROBE = 'probe';

export const presentId = () => localStorage.getItem(PRESENT_ID) ?? NOBODY;

/** Makes these tokens, with all that is on `from`, the sign-in of every tab. Gives its shelf. */
export function beginShared(tokens: string, from: Shelf) {
  const id = uuid();
  const shared = new Shelf(id);
  const answers = from.read(SAVED_ANSWERS);
  // They can be fetched again, so they are the one thing that need not fit.
  from.remove(SAVED_ANSWERS);
  try {
    for (const name of from.names()) shared.write(name, from.read(name) ?? '');
    shared.write(TOKENS, tokens);
    localStorage.setItem(PRESENT_ID, id);
  } catch (error) {
    shared.empty();
    throw noRoom(error);
  }
  from.empty();
  shared.removeOthersFrom(localStorage);
  if (answers) succeeds(() => shared.write(SAVED_ANSWERS, answers));
  return shared;
}

/** Ends the sign-in of every tab. Gives the shelf that they use while signed out. */
export function endShared() {
  localStorage.removeItem(PRESENT_ID);
  const shelf = new Shelf(NOBODY);
  shelf.removeOthersFrom(localStorage);
  shelf.removeOthersFrom(sessionStorage);
  return shelf;
}

/** The mode of the server that this shelf's answers came from. */
function modeOf(shelf: Shelf) {
  const saved: PersistedClient | null = JSON.parse(shelf.read(SAVED_ANSWERS) ?? 'null');
  const config = saved?.clientState.queries.find(({ queryKey }) => queryKey[0] === 'config');
  return (config?.state.data as { mode: string } | undefined)?.mode;
}

function succeeds(work: () => unknown) {
  try {
    work();
    return true;
  } catch {
    return false;
  }
}

function probe() {
  localStorage.setItem(PROBE, '');
  localStorage.removeItem(PROBE);
}

/** A sign-in that is shared already stays in use when the storage fills up. */
const canShare = () => 'locks' in navigator && (presentId() !== NOBODY || succeeds(probe));

/** Throws if local storage is blocked or has no room. */
function chooseOver(own: Shelf) {
  const savedMode = modeOf(own);
  if (pageMode && savedMode && savedMode !== pageMode) own.empty();
  if (pageMode !== 'live' || !canShare()) return own;

  // Earlier releases gave each tab a sign-in. The first to reload shares its own, and the others
  // keep theirs until they close.
  const ownTokens = own.read(TOKENS);
  if (ownTokens) return presentId() === NOBODY ? beginShared(ownTokens, own) : own;

  const shared = new Shelf(presentId());
  shared.removeOthersFrom(sessionStorage);
  return shared;
}

export const isStorageBlocked = () => !succeeds(() => sessionStorage.length);

/** The shelf that this tab starts with, which is its own wherever sharing fails. */
export function chooseShelf() {
  const own = new Shelf();
  try {
    return chooseOver(own);
  } catch {
    return own;
  }
}
