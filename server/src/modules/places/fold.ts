// Accents of Latin, Greek and Cyrillic, and the optional vowel signs of Hebrew and Arabic. Marks of
// other scripts, such as Thai and Devanagari, are part of the spelling and stay.
const ACCENTS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0655]/g;

/** What people type for the characters that Unicode does not take apart. */
const TYPED_AS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  '“': '"',
  '”': '"',
};
const WHOLE = new RegExp(`[${Object.keys(TYPED_AS).join('')}]`, 'g');

/** Text without its case and accents. It is done here, as SQL's `lower` depends on the locale. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(WHOLE, character => TYPED_AS[character] ?? character)
    .normalize('NFC');
