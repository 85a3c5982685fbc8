import { totalMinorOf, type Currency } from '@vendor-wallet/contract';
import { SaxesParser } from 'saxes';
import { maskReference } from '../../details/account.ts';
import {
  readAmount,
  readId,
  readTime,
  requireCurrency,
  Unreadable,
  type BankFile,
  type FiledTransfer,
} from '../contents.ts';
import type { Kind } from '../format.ts';
import { expandId } from '../spelling.ts';
import type { TextFile } from '../text.ts';
import { MESSAGES, TIME_FORMAT, ZONE } from './messages.ts';

/** The text of the elements in one block, by name. */
type Values = Record<string, string | undefined>;

export const isXml = ({ head }: TextFile): boolean => /^\s*</.test(head);

const BLOCKS = ['GrpHdr', 'PmtInf', MESSAGES.payout.transaction, MESSAGES.debit.transaction];

/** Each block is visited as it closes, so a `PmtInf` comes after its transactions. */
async function forEachBlock(
  file: TextFile,
  visit: (name: string, values: Values, line: number) => void,
) {
  const parser = new SaxesParser({ xmlns: true });
  const outer: Values[] = [];
  let values: Values = {};
  let text = '';
  parser.on('opentag', ({ local }) => {
    text = '';
    if (BLOCKS.includes(local)) {
      outer.push(values);
      values = {};
    }
  });
  parser.on('text', more => (text += more));
  parser.on('closetag', ({ local, attributes }) => {
    if (BLOCKS.includes(local)) {
      visit(local, values, parser.line);
      values = outer.pop() ?? {};
    } else {
      values[local] = text.trim();
      values.Ccy ??= attributes.Ccy?.value;
    }
  });
  parser.on('error', () => {
    throw new Unreadable('The XML is cut off or broken.', parser.line);
  });
  for await (const chunk of file.chunks()) {
    parser.write(chunk);
  }
  parser.close();
}

function transferOf(kind: Kind, values: Values, currency: Currency, line: number): FiledTransfer {
  const { InstrId = '', InstdAmt = '', Ccy = '', Ustrd = '', IBAN } = values;
  requireCurrency(Ccy, currency, line);
  return {
    id: readId('transfer', expandId(InstrId), line),
    kind,
    amountMinor: readAmount(InstdAmt, currency, line),
    walletId: readId('wallet', expandId(Ustrd.replace(/.* wallet /, '')), line),
    maskedReference: IBAN && maskReference(IBAN),
  };
}

function messageOf({ MsgId = '' }: Values, line: number) {
  const [, batchId, part, parts] = /^B([1-9]\d{0,8})-([12])OF([12])-/.exec(MsgId) ?? [];
  if (!batchId) {
    throw new Unreadable('Its MsgId names no batch, so "bank export" did not write it.', line);
  }
  return { batchId: Number(batchId), part: Number(part), parts: Number(parts) };
}

export async function readSepa(file: TextFile, currency: Currency): Promise<BankFile> {
  function requireTotals({ NbOfTxs, CtrlSum = '' }: Values, of: FiledTransfer[], line: number) {
    if (Number(NbOfTxs) !== of.length || readAmount(CtrlSum, currency, line) !== totalMinorOf(of)) {
      throw new Unreadable(
        'The control totals do not match the transfers, so the file was changed.',
        line,
      );
    }
  }
  const transfers: FiledTransfer[] = [];
  let header: { values: Values; line: number; message: ReturnType<typeof messageOf> } | undefined;
  let sectionStart = 0;
  await forEachBlock(file, (name, values, line) => {
    if (name === 'GrpHdr') {
      header = { values, line, message: messageOf(values, line) };
    } else if (name === 'PmtInf') {
      requireTotals(values, transfers.slice(sectionStart), line);
      sectionStart = transfers.length;
    } else {
      const kind = name === MESSAGES.debit.transaction ? 'debit' : 'payout';
      transfers.push(transferOf(kind, values, currency, line));
    }
  });
  if (!header) {
    throw new Unreadable('It is XML, but no SEPA file that "bank export" wrote.');
  }
  requireTotals(header.values, transfers, header.line);
  const time = header.values.MsgId?.split('-').at(-1) ?? '';
  const createdAt = readTime(time, TIME_FORMAT, ZONE, 'second');
  return { ...header.message, transfers: transfers.map(transfer => ({ ...transfer, createdAt })) };
}
