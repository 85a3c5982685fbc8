/** `payout --account` takes an account's numbers on one line, and release 0.1.0 stored them so. */
import type { Currency } from '@vendor-wallet/contract';
import { schemesOf } from './account.ts';
import { CARD_OR_ACCOUNT_FAULT, mentionsCard } from './cards.ts';
import { checkDetails, type ByField, type Checked, type Typed } from './check.ts';
import { compactIban, grouped } from './tidy.ts';

/** Where the bank's number ends, in order of preference. A line that fits none is not guessed at. */
const SPLITS = {
  ach: [/^((?:\d ?){8}\d) (.+)$/, /^(\S+) (.+)$/],
  local: [/^(\S+) (\S+)$/, /^((?:\d{2,3} )+)(\d{6,})$/, /^(\S{6,}) ((?:\d{4} )+\d{1,4})$/],
};

const HOW_TO_WRITE = {
  ach: 'Give the routing number, then a space and the account number.',
  local: 'Give an IBAN, or the bank code, then one space and the account number.',
};

/** No bank code is as long as the shortest IBAN. */
const IBAN = /^[A-Z]{2}\d\d[A-Z\d]{11,}$/;

function split(currency: Currency, numbers: string): Typed | { fault: string } {
  const [usual, scheme = usual] = schemesOf(currency);
  const isIban = IBAN.test(compactIban(numbers));
  if (scheme === 'iban' || (isIban && usual === 'iban')) {
    return { scheme: 'iban', iban: numbers };
  }
  if (isIban) {
    return { fault: `This market pays US accounts, which have no IBAN. ${HOW_TO_WRITE.ach}` };
  }
  const [, bank, accountNumber] =
    SPLITS[scheme].map(pattern => pattern.exec(grouped(numbers))).find(Boolean) ?? [];
  return bank
    ? { scheme, routingNumber: bank, bankCode: bank, accountNumber }
    : { fault: HOW_TO_WRITE[scheme] };
}

export function checkOneLine(
  currency: Currency,
  numbers: string,
  rest: Pick<ByField, 'holder' | 'accountType'>,
): Checked {
  const typed = mentionsCard(numbers) ? { fault: CARD_OR_ACCOUNT_FAULT } : split(currency, numbers);
  return 'fault' in typed
    ? { faults: { accountNumber: typed.fault } }
    : checkDetails(currency, { ...typed, ...rest, accountType: rest.accountType ?? 'checking' });
}
