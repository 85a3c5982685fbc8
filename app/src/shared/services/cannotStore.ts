/** The device would not keep something. The message tells its owner what to do about that. */
export class CannotStore extends Error {}
