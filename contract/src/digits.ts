import { withoutInvisible } from './invisible.ts';

// The zero of each script that a phone's number pad may type in: Arabic, Persian, Devanagari,
// Bengali, Thai, Burmese and full-width.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

/** `٢٠` becomes `20`, without anything invisible that was pasted along. Everything else stays. */
export const withAsciiDigits = (typed: string): string =>
  withoutInvisible(typed).replace(/[\u0660-\uff19]/g, character => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find(candidate => code >= candidate && code <= candidate + 9);
    return zero === undefined ? character : String(code - zero);
  });
