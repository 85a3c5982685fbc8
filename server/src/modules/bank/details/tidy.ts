import { withAsciiDigits } from '@vendor-wallet/contract';

/** Upper case and ASCII digits, with one space for whatever stood between the groups. */
export const grouped = (typed: string): string =>
  withAsciiDigits(typed.normalize('NFKC'))
    .toUpperCase()
    .replace(/[\s.,/_\p{Dash}]+/gu, ' ')
    .trim();

export const compact = (typed: string): string => grouped(typed).replaceAll(' ', '');

/** A statement prints the word before the number, and people copy both. */
export const compactIban = (typed: string): string => compact(typed).replace(/^IBAN:?/, '');

export const startsLikeIban = (typed: string): boolean => /^[A-Z]{2}\d\d/.test(compactIban(typed));
