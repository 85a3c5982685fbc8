import cardValidator from 'card-validator';
import { countrySpecs } from 'ibantools';
import { compactIban, grouped, startsLikeIban } from './tidy.ts';

const LONGEST_CARD = 19;

/**
 * These two brands claim most numbers that start with 5, 6 or 81, from 12 digits up, and so would
 * claim many account numbers. Their cards have 16 digits or more.
 */
const WIDE_BRANDS = ['maestro', 'unionpay'];

function isCardNumber(digits: string) {
  if (digits.length < 14 || digits.length > LONGEST_CARD) {
    return false;
  }
  const { isValid, card } = cardValidator.number(digits, { luhnValidateUnionPay: true });
  return isValid && (digits.length >= 16 || WIDE_BRANDS.every(brand => brand !== card?.type));
}

/** By chance, some digits of an IBAN would pass for a card's. */
const isMeantAsIban = (typed: string) =>
  startsLikeIban(typed) && Boolean(countrySpecs[compactIban(typed).slice(0, 2)]?.chars);

/** Finds one among other words and numbers, such as its expiry, if it is unbroken or in fours. */
export function mentionsCard(typed: string): boolean {
  const groups = isMeantAsIban(typed) ? [] : (grouped(typed).match(/\d+/g) ?? []);
  return groups.some((first, start) => {
    const run = groups.slice(start, start + (first.length % 4 === 0 ? 5 : 1));
    return run.some((_, last) => isCardNumber(run.slice(0, last + 1).join('')));
  });
}

/** For one field, where a card's number may be spaced in any way. */
export const holdsCard = (typed: string): boolean =>
  mentionsCard(typed) || (!isMeantAsIban(typed) && isCardNumber(grouped(typed).replace(/\D/g, '')));

export const CARD_FAULT =
  'This looks like a card number, so we have not kept it. Money cannot be paid to a card.';

export const CARD_OR_ACCOUNT_FAULT = `${CARD_FAULT} A few long account numbers look the same. If yours does, use another account.`;
