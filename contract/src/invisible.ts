// Zero-width spaces, direction marks and soft hyphens, which come along when text is pasted.
const PASTED_ALONG = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// Also joiners, fillers, variation selectors, and three symbols that are drawn as nothing.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800\ufffc\u{1d159}]/gu;

/** For words. Joiners stay, since emoji and several scripts are written with them. */
export const withoutPastedMarks = (text: string): string => text.replace(PASTED_ALONG, '');

/** For numbers, codes and addresses, in which nothing invisible means anything. */
export const withoutInvisible = (text: string): string => text.replace(INVISIBLE, '');

/** Nobody would see anything there. An accent needs a letter to sit on. */
export const isBlank = (text: string): boolean =>
  /^[\s\p{M}\p{Cf}]*$/u.test(withoutInvisible(text));
