import { bankReferenceOf } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import { writeNewTexts } from '../../../../platform/files.ts';
import type { BankAccount } from '../../details/account.ts';
import type { Format } from '../format.ts';
import type { Batch, Line, Purpose } from '../lines.ts';
import { AchOriginator, readOriginator } from '../originator.ts';
import { compactId, NAMELESS, plainName, weekdaysAfter } from '../spelling.ts';
import {
  Addenda,
  addEntry,
  BatchControl,
  BatchHeader,
  Entry,
  FileControl,
  FileHeader,
  newTotals,
  PADDING,
  RECORD_LENGTH,
  RECORDS_PER_BLOCK,
  TIME_FORMAT,
  TRANSACTION_CODES,
  ZONE,
} from './records.ts';

type Originator = z.output<typeof AchOriginator>;
type AchAccount = Extract<BankAccount, { scheme: 'ach' }>;

const MAX_AMOUNT_MINOR = 99_999_999_99;
const MODIFIERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

const BY_KIND = {
  payout: { serviceClass: 220, description: 'PAYOUT' },
  debit: { serviceClass: 225, description: 'STALL FEES' },
};

/** A person's account takes a credit as PPD, and as WEB a debit that they agreed to in an app. */
const CLASSES: Record<
  Originator['ACH_VENDOR_ACCOUNTS'],
  Record<Purpose, [entryClass: string, paymentType?: string]>
> = {
  business: { merchant: ['CCD'], consumer: ['PPD'], once: ['CCD'], automatic: ['CCD'] },
  personal: { merchant: ['PPD'], consumer: ['PPD'], once: ['WEB', 'S'], automatic: ['WEB', 'R'] },
};

/**
 * Banks refuse a second file with the same date, time and modifier. All three come from the batch,
 * so a reprint counts as a second copy, and two batches of one day differ even across a restore.
 */
const headerOf = ({ id, exportedAt }: Batch, own: Originator) =>
  FileHeader.write({
    destination: ` ${own.ACH_ROUTING_NUMBER}`,
    origin: (own.ACH_IMMEDIATE_ORIGIN ?? own.ACH_COMPANY_ID).padStart(10),
    createdAt: DateTime.fromJSDate(exportedAt, { zone: ZONE }).toFormat(TIME_FORMAT),
    modifier: MODIFIERS[(id - 1) % MODIFIERS.length],
    recordLength: RECORD_LENGTH,
    blockingFactor: RECORDS_PER_BLOCK,
    formatCode: 1,
    destinationName: own.ACH_BANK_NAME,
    originName: own.COMPANY_NAME,
    referenceCode: id,
  });

/** An X12 note, since an addenda holds X12 segments. */
const noteOf = ({ id, walletId }: Line) => `NTE*ZZZ*${compactId(id)} ${compactId(walletId)}\\`;

async function* textOf(batch: Batch, own: Originator, now: Date) {
  const originatingBank = own.ACH_ROUTING_NUMBER.slice(0, 8);
  const effective = weekdaysAfter(DateTime.fromJSDate(now, { zone: ZONE }).plus({ days: 1 }), 0);
  const inFile = newTotals();
  let sequence = 0;

  yield headerOf(batch, own);
  for (const [index, { kind, purpose, pages }] of batch.sections.entries()) {
    const [entryClass, paymentType] = CLASSES[own.ACH_VENDOR_ACCOUNTS][purpose];
    const shared = {
      ...BY_KIND[kind],
      companyId: own.ACH_COMPANY_ID,
      originatingBank,
      number: index + 1,
    };
    const inSection = newTotals();
    const entryOf = (line: Line) => {
      const { holder, routingNumber, accountNumber, accountType } = line.account as AchAccount;
      const { amountMinor } = line;
      [inSection, inFile].forEach(totals => addEntry(totals, kind, amountMinor, routingNumber));
      const entry = Entry.write({
        transactionCode: TRANSACTION_CODES[kind][accountType],
        routingNumber,
        accountNumber,
        amountMinor,
        reference: bankReferenceOf(line),
        holder: plainName(holder),
        paymentType,
        addendaCount: 1,
        originatingBank,
        sequence: ++sequence,
      });
      return (
        entry + Addenda.write({ information: noteOf(line), number: 1, entrySequence: sequence })
      );
    };

    yield BatchHeader.write({
      ...shared,
      companyName: own.COMPANY_NAME,
      entryClass,
      effectiveDate: effective.toFormat('yyMMdd'),
      originatorStatus: 1,
    });
    for await (const lines of pages()) {
      yield lines.map(entryOf).join('');
    }
    yield BatchControl.write({ ...shared, ...inSection });
  }

  const batches = batch.sections.length;
  const records = 2 + 2 * batches + inFile.records;
  const blocks = Math.ceil(records / RECORDS_PER_BLOCK);
  yield FileControl.write({ ...inFile, batches, blocks });
  yield `${PADDING}\n`.repeat(blocks * RECORDS_PER_BLOCK - records);
}

export const nacha: Format = {
  currency: 'USD',
  // A control record counts in 6 digits, two for each transfer, and sums in 12.
  capacity: { transfers: 499_999, totalMinor: 9_999_999_999_99 },

  misfit({ account, amountMinor }) {
    if (account.scheme !== 'ach') {
      return 'Its account has no routing number.';
    }
    if (amountMinor > MAX_AMOUNT_MINOR) {
      return 'Its amount is more than NACHA takes.';
    }
    return plainName(account.holder) ? undefined : NAMELESS;
  },

  prepare(order) {
    const own = readOriginator(AchOriginator, order);
    return {
      files: [order.file],
      write: ({ clock }, batch) => writeNewTexts([[order.file, textOf(batch, own, clock.now())]]),
    };
  },
};
