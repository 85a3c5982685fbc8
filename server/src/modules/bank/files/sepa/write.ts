/** ISO 20022 messages in the versions of SEPA's rulebooks since 2023. */
import { ok } from 'node:assert';
import { format, parse } from 'node:path';
import { bankReferenceOf, formatAmount } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { Context } from '../../../../platform/context.ts';
import { writeNewTexts } from '../../../../platform/files.ts';
import type { BankAccount } from '../../details/account.ts';
import type { Format, Kind } from '../format.ts';
import { totalOf, type Batch, type Line, type Lines, type Section } from '../lines.ts';
import { readOriginator, SepaCreditor, SepaDebtor } from '../originator.ts';
import { compactId, NAMELESS, plainName, weekdaysAfter } from '../spelling.ts';
import { MESSAGES, TIME_FORMAT, ZONE } from './messages.ts';

type Originator = z.output<typeof SepaDebtor> & { SEPA_CREDITOR_ID?: string };
type IbanAccount = Extract<BankAccount, { scheme: 'iban' }>;

const EURO = { code: 'EUR', symbol: '€', minorDigits: 2 };
const MAX_AMOUNT_MINOR = 999_999_999_99;
const MAX_NAME = 70;
/** A debit must reach the debtor's bank a working day before it is due, so ours gets one too. */
const DEBIT_LEAD_DAYS = 2;
const OUTSIDE_EEA = /^(AD|AL|CH|GB|GI|MC|MD|ME|MK|RS|SM|VA)/;

/** Nested elements, as in `el('Id/IBAN', iban)`. No content here needs escaping. */
const el = (path: string, ...content: (string | number)[]): string =>
  path.split('/').reduceRight((inner, name) => `<${name}>${inner}</${name}>`, content.join(''));

const inZone = (time: Date) => DateTime.fromJSDate(time, { zone: ZONE });
const dayOf = (time: DateTime) => time.toFormat('yyyy-MM-dd');

const nameOf = (role: string, name: string) =>
  el(`${role}/Nm`, plainName(name).slice(0, MAX_NAME).trim());
const partyOf = (role: string, name: string, iban: string) =>
  nameOf(role, name) + el(`${role}Acct/Id/IBAN`, iban);
const agentOf = (role: string, bic?: string) =>
  el(`${role}Agt/FinInstnId`, bic ? el('BICFI', bic) : el('Othr/Id', 'NOTPROVIDED'));
const controlOf = ({ count, totalMinor }: Omit<Lines, 'pages'>) =>
  el('NbOfTxs', count) + el('CtrlSum', formatAmount(totalMinor, EURO));

function transactionOf(line: Line): string {
  const { holder, iban } = line.account as IbanAccount;
  const reference = bankReferenceOf(line);
  const ids = el('PmtId', el('InstrId', compactId(line.id)), el('EndToEndId', reference));
  const amount = `<InstdAmt Ccy="EUR">${formatAmount(line.amountMinor, EURO)}</InstdAmt>`;
  const remittance = (words: string) =>
    el('RmtInf/Ustrd', `${words} ${reference}, wallet ${compactId(line.walletId)}`);
  if (line.kind === 'payout') {
    return ids + el('Amt', amount) + partyOf('Cdtr', holder, iban) + remittance('Payout');
  }
  ok(line.mandateId && line.agreedAt);
  const mandate = el(
    'DrctDbtTx/MndtRltdInf',
    el('MndtId', compactId(line.mandateId)),
    el('DtOfSgntr', dayOf(inZone(line.agreedAt))),
    el('AmdmntInd', 'false'),
  );
  const debtor = agentOf('Dbtr') + partyOf('Dbtr', holder, iban);
  return ids + amount + mandate + debtor + remittance('Stall fees');
}

/** What the transfers of a section share. */
function termsOf(section: Section, own: Originator, today: DateTime): string[] {
  const service = el('SvcLvl/Cd', 'SEPA');
  const ownSide = (role: string) =>
    partyOf(role, own.COMPANY_NAME, own.SEPA_IBAN) +
    agentOf(role, own.SEPA_BIC) +
    el('ChrgBr', 'SLEV');
  if (section.kind === 'payout') {
    return [
      el('PmtMtd', 'TRF'),
      controlOf(section),
      el('PmtTpInf', service),
      el('ReqdExctnDt/Dt', dayOf(weekdaysAfter(today, 0))),
      ownSide('Dbtr'),
    ];
  }
  ok(own.SEPA_CREDITOR_ID);
  // Since 2016 the first debit of a series may be marked as recurrent, like the others.
  const sequence = section.purpose === 'automatic' ? 'RCUR' : 'OOFF';
  return [
    el('PmtMtd', 'DD'),
    controlOf(section),
    el('PmtTpInf', service, el('LclInstrm/Cd', 'CORE'), el('SeqTp', sequence)),
    el('ReqdColltnDt', dayOf(weekdaysAfter(today, DEBIT_LEAD_DAYS))),
    ownSide('Cdtr'),
    el('CdtrSchmeId/Id/PrvtId/Othr', el('Id', own.SEPA_CREDITOR_ID), el('SchmeNm/Prtry', 'SEPA')),
  ];
}

async function* textOf(
  { clock }: Context,
  batch: Batch,
  own: Originator,
  kind: Kind,
  kinds: Kind[],
) {
  const { namespace, root, transaction } = MESSAGES[kind];
  const sections = batch.sections.filter(section => section.kind === kind);
  const now = inZone(clock.now());
  // A reprint has the same id, by which a bank knows a second copy.
  const exportedAt = inZone(batch.exportedAt).toFormat(TIME_FORMAT);
  const id = `B${batch.id}-${kinds.indexOf(kind) + 1}OF${kinds.length}-${exportedAt}`;
  const header = el(
    'GrpHdr',
    el('MsgId', id),
    el('CreDtTm', now.toFormat("yyyy-MM-dd'T'HH:mm:ss")),
    controlOf(totalOf(sections)),
    nameOf('InitgPty', own.COMPANY_NAME),
  );

  yield `<?xml version="1.0" encoding="UTF-8"?>\n<Document xmlns="${namespace}">\n<${root}>\n${header}\n`;
  for (const [index, section] of sections.entries()) {
    yield `<PmtInf>${el('PmtInfId', `${id}-${index + 1}`)}${termsOf(section, own, now).join('')}\n`;
    for await (const lines of section.pages()) {
      yield lines.map(line => `${el(transaction, transactionOf(line))}\n`).join('');
    }
    yield '</PmtInf>\n';
  }
  yield `</${root}>\n</Document>\n`;
}

function debitsFileBeside(file: string): string {
  const { dir, name, ext } = parse(file);
  return format({ dir, name: `${name}-debits`, ext });
}

export const sepa: Format = {
  currency: 'EUR',

  misfit({ kind, account, amountMinor, mandateId }) {
    if (account.scheme !== 'iban') {
      return 'Its account has no IBAN.';
    }
    if (amountMinor > MAX_AMOUNT_MINOR) {
      return 'Its amount is more than SEPA takes.';
    }
    if (kind === 'debit' && !mandateId) {
      return 'No mandate is on record for it.';
    }
    if (kind === 'debit' && OUTSIDE_EEA.test(account.iban)) {
      return 'A SEPA debit outside the EEA needs its holder’s address, which is not on record.';
    }
    return plainName(account.holder) ? undefined : NAMELESS;
  },

  prepare(order, kinds) {
    const own = readOriginator<Originator>(
      kinds.includes('debit') ? SepaCreditor : SepaDebtor,
      order,
    );
    const fileOf = (kind: Kind) => (kind === kinds[0] ? order.file : debitsFileBeside(order.file));
    return {
      files: kinds.map(fileOf),
      write: (ctx, batch) =>
        writeNewTexts(kinds.map(kind => [fileOf(kind), textOf(ctx, batch, own, kind, kinds)])),
    };
  },
};
