/** The part of a browser's storage that holds one sign-in: its tokens, and the app's store. */
import { CannotStore } from '@/shared/services/cannotStore';

export const TOKENS = 'tokens';
export const STORE = 'store:';
export const SAVED_ANSWERS = `${STORE}queries`;

const SHARED = 'live:';

/** A checkout comes back to the tab that it left. A form is filled, and a link opens, in one tab. */
const STAYS_IN_ITS_TAB = ['checkout', 'drafts', 'link'].map(slice => `${STORE}@@remember-${slice}`);

const FULL =
  'This browser has no room to save anything. Clear this site’s data in its settings, and try again.';

export const noRoom = (cause: unknown) => new CannotStore(FULL, { cause });

export class Shelf {
  private readonly prefix: string;

  /** With an id, every tab shares it through local storage. With none, it is this tab's own. */
  constructor(readonly id?: string) {
    this.prefix = id ? `${SHARED}${id}:` : '';
  }

  private areaOf(name: string) {
    return this.id && !STAYS_IN_ITS_TAB.includes(name) ? localStorage : sessionStorage;
  }

  names() {
    return (this.id ? [localStorage, sessionStorage] : [sessionStorage])
      .flatMap(area => Object.keys(area))
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length))
      .filter(name => name === TOKENS || name.startsWith(STORE));
  }

  read(name: string) {
    return this.areaOf(name).getItem(this.prefix + name);
  }

  write(name: string, value: string) {
    try {
      this.areaOf(name).setItem(this.prefix + name, value);
    } catch (cause) {
      throw noRoom(cause);
    }
  }

  remove(name: string) {
    this.areaOf(name).removeItem(this.prefix + name);
  }

  empty() {
    this.names().forEach(name => this.remove(name));
  }

  /** Removes whatever other shared sign-ins have left in `area`. */
  removeOthersFrom(area: Storage) {
    Object.keys(area)
      .filter(key => key.startsWith(SHARED) && !key.startsWith(this.prefix))
      .forEach(key => area.removeItem(key));
  }
}
