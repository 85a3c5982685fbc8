import type { Currency } from '@vendor-wallet/contract';
import { maskReference } from '../../details/account.ts';
import {
  readTime,
  requireCurrency,
  Unreadable,
  type BankFile,
  type FiledTransfer,
} from '../contents.ts';
import { expandId } from '../spelling.ts';
import type { TextFile } from '../text.ts';
import {
  Addenda,
  addEntry,
  BatchControl,
  BatchHeader,
  Entry,
  FileControl,
  FileHeader,
  newTotals,
  RECORD_LENGTH,
  TIME_FORMAT,
  TRANSACTION_CODES,
  ZONE,
  type Totals,
} from './records.ts';

export const isNacha = ({ head }: TextFile): boolean => /^\s*101[ \d]\d{9}.{10}\d{10}/.test(head);

/** An editor may change the line ends or trim the blanks before them, and a bank may drop them. */
async function* recordsOf(file: TextFile) {
  const RECORD = new RegExp(`[^\\r\\n]{${RECORD_LENGTH}}|[^\\r\\n]+(?=[\\r\\n])`, 'g');
  let rest = '';
  for await (const chunk of file.chunks()) {
    const text = rest + chunk;
    let end = 0;
    for (const { 0: record, index } of text.matchAll(RECORD)) {
      end = index + record.length;
      yield record;
    }
    rest = text.slice(end);
  }
  yield rest;
}

function transferOf(entryText: string, addendaText: string, line: number) {
  const entry = Entry.read(entryText);
  const kind = (['payout', 'debit'] as const).find(candidate =>
    Object.values(TRANSACTION_CODES[candidate]).includes(entry?.transactionCode ?? ''),
  );
  if (!entry || !kind || !/^\d{10}$/.test(entry.amountMinor) || Number(entry.amountMinor) === 0) {
    throw new Unreadable('This is no entry of a payout or debit.', line);
  }
  const note = Addenda.read(addendaText)?.information ?? '';
  const [, id, walletId] = /^NTE\*ZZZ\*([\dA-F]{32}) ([\dA-F]{32})\\$/.exec(note) ?? [];
  if (!id || !walletId) {
    throw new Unreadable(
      'No addenda with its ids follows this entry. The file was cut off or changed.',
      line,
    );
  }
  const transfer: FiledTransfer = {
    id: expandId(id),
    kind,
    amountMinor: Number(entry.amountMinor),
    walletId: expandId(walletId),
    maskedReference: maskReference(entry.accountNumber),
  };
  return { transfer, routingNumber: entry.routingNumber };
}

function requireTotals(control: Record<keyof Totals, string>, totals: Totals, line: number) {
  const names = Object.keys(totals) as (keyof Totals)[];
  if (names.some(name => Number(control[name]) !== totals[name])) {
    throw new Unreadable(
      'The control totals do not match the entries, so the file was changed.',
      line,
    );
  }
}

export async function readNacha(file: TextFile, currency: Currency): Promise<BankFile> {
  requireCurrency('USD', currency, 1);
  const records = recordsOf(file);
  let line = 0;
  async function next(): Promise<string> {
    const { value = '', done } = await records.next();
    line += 1;
    return done ? '' : value.trim() || next();
  }

  try {
    const header = FileHeader.read(await next());
    const batchId = Number(header?.referenceCode);
    const createdAt = readTime(header?.createdAt ?? '', TIME_FORMAT, ZONE, 'minute');
    if (!Number.isInteger(batchId) || batchId < 1) {
      throw new Unreadable('Its header names no batch, so "bank export" did not write it.', line);
    }
    const transfers: FiledTransfer[] = [];
    const inFile = newTotals();
    let inSection = newTotals();
    for (let text = await next(); text; text = await next()) {
      const [sectionControl, fileControl] = [BatchControl.read(text), FileControl.read(text)];
      if (fileControl) {
        requireTotals(fileControl, inFile, line);
        while ((text = await next())) {
          if (/[^9]/.test(text)) {
            throw new Unreadable('More follows its end. Give each batch its own file.', line);
          }
        }
        return { batchId, part: 1, parts: 1, transfers };
      }
      if (sectionControl) {
        requireTotals(sectionControl, inSection, line);
        inSection = newTotals();
      } else if (!BatchHeader.read(text)) {
        const entryLine = line;
        const { transfer, routingNumber } = transferOf(text, await next(), entryLine);
        for (const totals of [inSection, inFile]) {
          addEntry(totals, transfer.kind, transfer.amountMinor, routingNumber);
        }
        transfers.push({ ...transfer, createdAt });
      }
    }
    throw new Unreadable('It is cut off before its control record.');
  } finally {
    await records.return();
  }
}
