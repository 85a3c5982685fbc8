/** NACHA's records, for writing and reading alike: each field in order, with its width. */
import type { Kind } from '../format.ts';

export const ZONE = 'America/New_York';
export const TIME_FORMAT = 'yyMMddHHmm';
export const RECORD_LENGTH = 94;
export const RECORDS_PER_BLOCK = 10;
export const PADDING = '9'.repeat(RECORD_LENGTH);

/** A number is filled with zeros on its left. Text is filled with blanks on its right, or cut. */
function record<Field extends string>(start: string, widths: Record<Field, number>) {
  const fields = Object.entries(widths) as [Field, number][];
  function fill(value: string | number, width: number): string {
    if (typeof value === 'string') {
      return value.toUpperCase().slice(0, width).padEnd(width);
    }
    if (value >= 10 ** width) {
      throw new RangeError(`${value} does not fit a NACHA field of ${width} digits.`);
    }
    return String(value).padStart(width, '0');
  }
  return {
    /** A field that is left out is blank. */
    write: (values: Partial<Record<Field, string | number>>): string =>
      `${start}${fields.map(([name, width]) => fill(values[name] ?? '', width)).join('')}\n`,

    /** Gives nothing for a record of another type. */
    read(text: string) {
      let end = start.length;
      const next = (width: number) => text.slice(end, (end += width)).trim();
      return text.startsWith(start)
        ? (Object.fromEntries(fields.map(([name, width]) => [name, next(width)])) as Record<
            Field,
            string
          >)
        : undefined;
    },
  };
}

export const FileHeader = record('101', {
  destination: 10,
  origin: 10,
  createdAt: 10,
  modifier: 1,
  recordLength: 3,
  blockingFactor: 2,
  formatCode: 1,
  destinationName: 23,
  originName: 23,
  referenceCode: 8,
});

export const BatchHeader = record('5', {
  serviceClass: 3,
  companyName: 16,
  discretionary: 20,
  companyId: 10,
  entryClass: 3,
  description: 10,
  descriptiveDate: 6,
  effectiveDate: 6,
  settlementDate: 3,
  originatorStatus: 1,
  originatingBank: 8,
  number: 7,
});

export const Entry = record('6', {
  transactionCode: 2,
  routingNumber: 9,
  accountNumber: 17,
  amountMinor: 10,
  reference: 15,
  holder: 22,
  paymentType: 2,
  addendaCount: 1,
  originatingBank: 8,
  sequence: 7,
});

export const Addenda = record('705', { information: 80, number: 4, entrySequence: 7 });

export const BatchControl = record('8', {
  serviceClass: 3,
  records: 6,
  hash: 10,
  debit: 12,
  payout: 12,
  companyId: 10,
  reserved: 25,
  originatingBank: 8,
  number: 7,
});

export const FileControl = record('9', {
  batches: 6,
  blocks: 6,
  records: 8,
  hash: 10,
  debit: 12,
  payout: 12,
  reserved: 39,
});

export const TRANSACTION_CODES = {
  payout: { checking: '22', savings: '32' },
  debit: { checking: '27', savings: '37' },
};

/** What a control record sums up. */
export const newTotals = () => ({ records: 0, hash: 0, debit: 0, payout: 0 });
export type Totals = ReturnType<typeof newTotals>;

/** Counts an entry and its addenda. The hash keeps its last ten digits. */
export function addEntry(totals: Totals, kind: Kind, amountMinor: number, routingNumber: string) {
  totals.records += 2;
  totals.hash = (totals.hash + Number(routingNumber.slice(0, 8))) % 1e10;
  totals[kind] += amountMinor;
}
