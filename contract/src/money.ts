/** Money is an integer of minor units everywhere. This file alone reads and writes it as text. */
import { withAsciiDigits } from './digits.ts';

export interface Currency {
  /** ISO 4217, such as `USD`. */
  code: string;
  symbol: string;
  minorDigits: number;
}

export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; message: string };

export const unitsToMinor = (units: number, currency: Currency): number =>
  units * 10 ** currency.minorDigits;

/** `1234.50`: no symbol and no grouping, for a text field or a spreadsheet. */
export function formatAmount(amountMinor: number, { minorDigits }: Currency): string {
  const digits = String(Math.abs(amountMinor)).padStart(minorDigits + 1, '0');
  const point = digits.length - minorDigits;
  const fraction = minorDigits > 0 ? `.${digits.slice(point)}` : '';
  return `${amountMinor < 0 ? '-' : ''}${digits.slice(0, point)}${fraction}`;
}

/** `$1,234.50`, `−$9.00` or, when `signed`, `+$9.00`. */
export function formatMoney(amountMinor: number, currency: Currency, { signed = false } = {}) {
  const grouped = formatAmount(Math.abs(amountMinor), currency).replace(/^\d+/, whole =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  const plus = signed && amountMinor > 0 ? '+' : '';
  const gap = /[A-Za-z]$/.test(currency.symbol) ? '\u00a0' : '';
  return `${amountMinor < 0 ? '−' : plus}${currency.symbol}${gap}${grouped}`;
}

const MAX_DIGITS = 15;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
/** Such as `1,234.50`, `1.234,50` or `1 234`. */
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function bareNumber(typed: string, currency: Currency): string {
  return withAsciiDigits(typed)
    .toUpperCase()
    .replace(currency.code, ' ')
    .replace(currency.symbol.toUpperCase(), ' ')
    .replace(/[٫．]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[\s'’٬]+/g, ' ')
    .trim();
}

/** The digits on each side of the decimal mark, or null if the text is no number. */
function splitNumber(text: string, { minorDigits }: Currency) {
  const ungrouped = UNGROUPED.exec(text);
  const grouped = GROUPED.exec(text);
  // `1.500` fits both. It means thousands only in a currency with no decimals.
  if (grouped && (!ungrouped || minorDigits === 0)) {
    const [, whole = '', , fraction = ''] = grouped;
    return { whole: whole.replace(/\D/g, ''), fraction };
  }
  const [, whole = '', fraction = ''] = ungrouped ?? [];
  return whole || fraction ? { whole, fraction } : null;
}

const refuse = (message: string): ParsedAmount => ({ ok: false, message });

/** Reads an amount as people type it. Where two readings are possible it refuses and says why. */
export function parseMoney(typed: string, currency: Currency): ParsedAmount {
  const { minorDigits } = currency;
  const text = bareNumber(typed, currency);
  if (text === '') {
    return refuse('Enter an amount.');
  }
  if (/^[-−–]/.test(text)) {
    return refuse('The amount cannot be negative.');
  }
  // With three minor digits, `1.234` is how we print money ourselves.
  const doubtful = minorDigits === 3 ? /^[1-9]\d{0,2},\d{3}$/ : /^[1-9]\d{0,2}[.,]\d{3}$/;
  if (minorDigits > 0 && doubtful.test(text)) {
    return refuse(
      `“${text}” could mean thousands or decimals. Leave out thousands separators, and use a point with at most ${minorDigits} decimal places.`,
    );
  }
  const parts = splitNumber(text, currency);
  if (!parts) {
    const example = formatAmount(unitsToMinor(20, currency), currency);
    return refuse(`Use only digits and one decimal mark, like ${example}.`);
  }
  if (parts.fraction.length > minorDigits) {
    return refuse(
      minorDigits === 0
        ? `${currency.code} has no decimal places.`
        : `Use at most ${minorDigits} decimal places.`,
    );
  }
  const digits = parts.whole + parts.fraction.padEnd(minorDigits, '0');
  return digits.length > MAX_DIGITS
    ? refuse('That amount is too large.')
    : { ok: true, amountMinor: Number(digits) };
}

export interface AmountRange {
  minMinor: number;
  maxMinor: number;
}

/** Why an amount is outside its range, or null if it is inside. */
export function rangeFault(amountMinor: number, range: AmountRange, currency: Currency) {
  return amountMinor >= range.minMinor && amountMinor <= range.maxMinor
    ? null
    : `Enter an amount from ${formatMoney(range.minMinor, currency)} to ${formatMoney(range.maxMinor, currency)}.`;
}

export const totalMinorOf = (items: readonly { amountMinor: number }[]): number =>
  items.reduce((total, { amountMinor }) => total + amountMinor, 0);
