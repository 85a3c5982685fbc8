import { fold } from './fold.ts';

const IN_FULL = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** The words of a name as the gazetteer files them, so that "St. John’s" is "saint johns". */
export const wordsOf = (text: string): string[] =>
  fold(text)
    .replaceAll("'", '')
    // Initials, as in "D.C.", are one word.
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.map(word => IN_FULL.get(word) ?? word) ?? [];
