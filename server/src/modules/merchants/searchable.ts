import { fold } from '../places/index.ts';

/** Text as search compares it, so that `rosas` finds Rosa’s and `and` finds &. */
export const searchable = (text: string): string =>
  fold(text)
    .replace(/(?<=\p{L})'/gu, '')
    .replace(/(?<!\S)&(?!\S)/g, 'and');
