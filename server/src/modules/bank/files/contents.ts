/** What a bank file tells of its batch, which is enough to book it on a database that forgot it. */
import { IdInput, parseMoney, type Currency } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { BankTransferRow } from '../tables.ts';

export interface FiledTransfer extends Pick<BankTransferRow, 'id' | 'kind' | 'amountMinor'> {
  /** The CSV of release 0.1.0 has none. */
  walletId?: string;
  /** Only a CSV has the moment itself. The other formats give that of the export. */
  createdAt?: Date;
  business?: string;
  maskedReference?: string;
}

export interface BankFile {
  batchId: number;
  /** A batch of SEPA credits and debits is two files. */
  part: number;
  parts: number;
  transfers: FiledTransfer[];
}

/** A file cannot be trusted. The message is the cause, as a sentence. */
export class Unreadable extends Error {
  constructor(
    cause: string,
    readonly line?: number,
  ) {
    super(cause);
  }
}

export function readId(name: string, text: string, line: number): string {
  const id = IdInput.safeParse(text);
  if (!id.success) {
    throw new Unreadable(`“${text}” is not the id of a ${name}.`, line);
  }
  return id.data;
}

export function readAmount(text: string, currency: Currency, line: number): number {
  const amount = parseMoney(text, currency);
  if (!amount.ok || amount.amountMinor === 0) {
    const why = amount.ok ? 'No transfer is for nothing.' : amount.message;
    throw new Unreadable(`The amount “${text}” cannot be read. ${why}`, line);
  }
  return amount.amountMinor;
}

/** The last moment that a time, given to the nearest `unit` below, can stand for. */
export function readTime(text: string, format: string, zone: string, unit: 'minute' | 'second') {
  const time = DateTime.fromFormat(text, format, { zone });
  return time.isValid ? time.endOf(unit).toJSDate() : undefined;
}

export function requireCurrency(code: string, currency: Currency, line: number): void {
  if (code.toUpperCase() !== currency.code) {
    throw new Unreadable(`The currency is “${code}”, and this market's is ${currency.code}.`, line);
  }
}
