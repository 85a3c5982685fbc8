export interface Volumes {
  /** What a notification's sound obeys. Android reports Do Not Disturb as `silent`, if at all. */
  ringer?: 'on' | 'vibrate' | 'silent' | 'zero';
  /** What the app's own alarm obeys. */
  media?: 'on' | 'zero';
}

interface Ringer {
  read: () => Promise<Volumes>;
  /** Returns its undoing. */
  onChange: (listener: () => void) => () => void;
}

/** iOS tells an app nothing of the silent switch, and no reliable volume until it plays a sound. */
export const ringer: Ringer = {
  read: async () => ({}),
  onChange: () => () => {},
};
