export interface Turn {
  name: string;
  /** Longer than the work can take. A tab that holds its turn beyond this is asleep, and loses it. */
  limitMs: number;
}

type Work<Result> = () => Promise<Result>;

/** The other tabs of a browser that share this one's sign-in and store. A phone has none. */
export const otherTabs = {
  /** Does `work` once no other tab is doing any of that name. A tab that closes gives up its turn. */
  inTurn: <Result>(_turn: Turn, work: Work<Result>) => work(),

  /** Like `inTurn`, but gives null where it would have to wait. */
  ifFree: <Result>(_turn: Turn, work: Work<Result>): Promise<Result | null> => work(),

  /** What another tab has stored under this key, since this one last read or wrote it. */
  written: (_key: string): string | null => null,

  /** Calls `listener` when another tab writes or removes this key. Gives the way to stop. */
  onWrite:
    (_key: string, _listener: () => void): (() => void) =>
    () => {},
};
