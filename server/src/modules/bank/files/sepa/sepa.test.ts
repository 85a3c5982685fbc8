import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { SaxesParser } from 'saxes';
import { checksumCreditorID, Document } from 'sepa';
import { expect, test } from 'vitest';
import {
  bankDesk,
  filed,
  ibanAccount,
  SEPA_SETTINGS,
} from '../../../../../test/support/bank-files.ts';
import { newFile } from '../../../../../test/support/operator.ts';
import { bankReferenceOf, readBankFile } from '../../index.ts';
import { SepaCreditor } from '../originator.ts';

const desk = bankDesk(SEPA_SETTINGS);
const [CREDITS, DEBITS] = ['pain.001.001.09', 'pain.008.001.08'];
const HOLDER = 'Zoë <Ltd> & "Søn" /Νίκος/';

async function write(input = {}, command = 'export') {
  const answer = await desk.bank(command, {
    file: newFile('june.12.xml'),
    format: 'sepa',
    ...input,
  });
  return { answer, files: answer.files.map(({ file }) => file) };
}

const account = ibanAccount({ holder: HOLDER });
const waitForMixedDay = async () => [
  await desk.wait('payout', 42_705, { account }),
  await desk.wait('debit', 300, { account, mandate: 'once' }),
  await desk.wait('debit', 100, { account, mandate: 'automatic' }),
];

/** Each element that holds text, in order, as `path attributes text`. */
function leavesOf(xml) {
  const parser = new SaxesParser();
  const [open, leaves] = [[], []];
  parser.on('opentag', tag => open.push(tag));
  parser.on('closetag', () => open.pop());
  parser.on('text', text => {
    const path = open.map(tag => tag.name).join('/');
    return text.trim() && leaves.push(`${path} ${Object.values(open.at(-1).attributes)} ${text}`);
  });
  parser.write(xml).close();
  return leaves;
}

const compact = id => id.replaceAll('-', '').toUpperCase();

/** The same message as the `sepa` package makes it, which also checks lengths and characters. */
function modelOf(version, id, transfers) {
  const [own, other] = version === CREDITS ? ['debtor', 'creditor'] : ['creditor', 'debtor'];
  const model = new Document(version);
  Object.assign(model.grpHdr, {
    id,
    created: new Date(2026, 5, 12, 19),
    initiatorName: 'Markte + Sohne',
  });
  for (const [index, transfer] of transfers.entries()) {
    const section = Object.assign(model.createPaymentInfo(), {
      requestedExecutionDate: new Date(2026, 5, 12),
      collectionDate: new Date(2026, 5, 16),
      sequenceType: ['OOFF', 'RCUR'][index],
      [`${own}Name`]: 'Markte + Sohne',
      [`${own}IBAN`]: 'DE02120300000000202051',
      [`${own}BIC`]: 'BYLADEM1001',
      creditorId: version === DEBITS ? 'DE98ZZZ09999999999' : '',
    });
    model.addPaymentInfo(section);
    section.id = `${id}-${index + 1}`;
    const reference = bankReferenceOf(transfer);
    const transaction = Object.assign(section.createTransaction(), {
      end2endId: reference,
      amount: transfer.amountMinor / 100,
      [`${other}Name`]: 'Zoe Ltd + Son Nikos',
      [`${other}IBAN`]: account.iban,
      mandateId: compact(transfer.mandateId ?? ''),
      mandateSignatureDate: new Date(2026, 5, 1),
      remittanceInfo: `${version === CREDITS ? 'Payout' : 'Stall fees'} ${reference}, wallet ${compact(transfer.walletId)}`,
    });
    section.addTransaction(transaction);
    transaction.id = compact(transfer.id);
  }
  // We leave it to the bank whether a statement shows each transfer or their sum.
  return leavesOf(model.toString()).filter(leaf => !leaf.includes('BtchBookg'));
}

test('credits and debits are two files, each as another library writes it', async () => {
  const [payout, ...debits] = await waitForMixedDay();
  const { files } = await write();

  expect(files).toEqual(
    ['june.12.xml', 'june.12-debits.xml'].map(name => join(dirname(files[0]), name)),
  );
  expect(files.map(file => leavesOf(readFileSync(file, 'utf8')))).toEqual([
    modelOf(CREDITS, 'B1-1OF2-20260612190000', [payout]),
    modelOf(DEBITS, 'B1-2OF2-20260612190000', debits),
  ]);
});

const { ISO20022_SCHEMAS } = process.env;

test.runIf(ISO20022_SCHEMAS).each([{}, { SEPA_BIC: undefined, COMPANY_NAME: 'Ж'.repeat(90) }])(
  'both files are valid by the schemas of ISO 20022',
  async originator => {
    await waitForMixedDay();
    await desk.wait('payout', 999_999_999_99, {
      person: await desk.consumer(),
      account: ibanAccount({ holder: '王'.repeat(70) }),
    });
    const { files } = await write({ originator });
    for (const [index, version] of [CREDITS, DEBITS].entries()) {
      const args = ['--noout', '--schema', join(ISO20022_SCHEMAS, `${version}.xsd`), files[index]];
      expect(() => execFileSync('xmllint', args, { stdio: 'pipe' })).not.toThrow();
    }
  },
);

test('only debits need a creditor id, and alone they go in the named file', async () => {
  const originator = { SEPA_CREDITOR_ID: undefined };
  await desk.wait('payout', 100);
  expect((await write({ originator })).files).toHaveLength(1);
  await desk.bank('confirm', { subject: '1' });

  const debit = await desk.wait('debit', 100, { mandate: 'once' });
  await expect(write({ originator })).rejects.toThrow('SEPA_CREDITOR_ID: This format needs it.');
  const { files } = await write();
  expect(files).toEqual([expect.stringMatching(/june\.12\.xml$/)]);
  expect(await readBankFile(desk.ctx, files[0])).toMatchObject({
    batchId: 2,
    part: 1,
    parts: 1,
    transfers: [filed(debit)],
  });
});

test('a creditor id passes with the check digits that another library gives it, and no others', () => {
  const passes = id => SepaCreditor.shape.SEPA_CREDITOR_ID.safeParse(id).success;
  for (const draft of ['FR00ZZZ123456', 'NL00ABC405365330000', 'ES00001B12345678']) {
    const ids = Array.from({ length: 97 }, (_, digits) =>
      draft.replace('00', `${digits + 2}`.padStart(2, '0')),
    );
    expect(ids.filter(passes)).toEqual([checksumCreditorID(draft)]);
  }
});

test('if the name for the debits is taken, neither file nor batch is made', async () => {
  await waitForMixedDay();
  const taken = newFile('bank-debits.xml');
  writeFileSync(taken, '');
  await expect(write({ file: join(dirname(taken), 'bank.xml') })).rejects.toThrow(
    `${taken} exists already`,
  );
  expect(readdirSync(dirname(taken))).toEqual(['bank-debits.xml']);
  expect((await desk.bank('list')).batches).toEqual([]);
});

test('what SEPA would reject keeps waiting', async () => {
  const swiss = ibanAccount({ iban: 'CH9300762011623852957' });
  await desk.wait('debit', 100);
  await desk.wait('debit', 200, { mandate: 'once', account: swiss });
  await desk.wait('payout', 1_000_000_000_00);
  const payout = await desk.wait('payout', 300, { account: swiss });
  const { answer, files } = await write();

  expect(answer.leftOut.map(({ why }) => why)).toEqual([
    expect.stringContaining('No mandate'),
    expect.stringContaining('address'),
    expect.stringContaining('more than SEPA takes'),
  ]);
  expect(await readBankFile(desk.ctx, files[0])).toMatchObject({
    parts: 1,
    transfers: [filed(payout)],
  });
});

test('each is read back as its part of the batch, and refused if it is cut off or changed', async () => {
  const [payout, ...debits] = await waitForMixedDay();
  const { files } = await write();
  expect(await Promise.all(files.map(file => readBankFile(desk.ctx, file)))).toMatchObject([
    {
      batchId: 1,
      part: 1,
      parts: 2,
      transfers: [{ ...filed(payout), maskedReference: '•••• 3000' }],
    },
    { batchId: 1, part: 2, parts: 2, transfers: debits.map(filed) },
  ]);

  const text = readFileSync(files[1], 'utf8');
  const read = content => {
    writeFileSync(files[1], content);
    return readBankFile(desk.ctx, files[1]);
  };
  expect((await read(text.replaceAll('><', '>\r\n  <'))).transfers).toMatchObject(
    debits.map(filed),
  );
  for (let length = 1; length < text.length - 1; length += 37) {
    await expect(read(text.slice(0, length))).rejects.toThrow('cut off');
  }
  for (const [cause, changed] of [
    ['line 7: The control totals', text.replace('"EUR">3.00', '"EUR">4.00')],
    ['line 4: The control totals', text.replace(/<PmtInf>.*?<\/PmtInf>/s, '')],
    ['line 6: The currency is “CHF”', text.replace('"EUR"', '"CHF"')],
    ['line 4: Its MsgId names no batch', text.replace('<MsgId>B1', '<MsgId>')],
    ['no SEPA file', '<html></html>'],
  ]) {
    await expect(read(changed)).rejects.toThrow(cause);
  }
});
