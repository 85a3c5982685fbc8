/** For plain values that the same code built, so that their keys come in the same order. */
export const isSameData = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
