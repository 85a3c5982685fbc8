import assert from 'node:assert/strict';
import { presentBankTransfer } from '../../../src/modules/bank/index.ts';
import { anyOf } from '../../../src/platform/database/index.ts';
import { readAsBank, referenceOf } from '../bank-files.ts';
import { isUndone, isWaiting, toBankMinor } from '../model/transfers.ts';

const mandateOf = ({ person, mandate }) =>
  mandate
    ? [mandate.kind, person.real.userId, mandate.account.id, new Date(mandate.agreedMs)]
    : [null, null, null, null];

/** Each has the model's amount, status, batch, shortfall and account, and a debit its mandate. */
export async function checkTransfers({ db }, transfers) {
  const rows = await db
    .selectFrom('bankTransfers as transfer')
    .leftJoin('bankBatchLines', 'transferId', 'transfer.id')
    .leftJoin('debitMandates as mandate', 'mandate.id', 'mandateId')
    .selectAll('transfer')
    .select(['batchId', 'mandate.kind as scope', 'agreedBy', 'mandate.accountId as agreedFor'])
    .select('agreedAt')
    .where('transfer.id', '=', anyOf(transfers.map(({ real }) => real.id)))
    .execute();
  const stored = new Map(rows.map(row => [row.id, row]));
  for (const transfer of transfers) {
    const { real, kind, amountMinor, status, account, batch = null, shortfallMinor = 0 } = transfer;
    const { isRecovered = false } = transfer;
    const row = stored.get(real.id);
    assert.ok(row, `The ${kind} ${real.id} is not on record.`);
    const found = {
      ...presentBankTransfer(row),
      accountId: row.accountId ?? undefined,
      batch: row.batchId,
      isRecovered: row.isRecovered,
      shortfallMinor: row.shortfallMinor,
      mandate: [row.scope, row.agreedBy, row.agreedFor, row.agreedAt],
    };
    const expected = { kind, amountMinor, status, batch, shortfallMinor, accountId: account.id };
    assert.deepEqual(found, { ...found, ...expected, isRecovered, mandate: mandateOf(transfer) });
  }
}

/** The nightly job makes debits too, so the model knows a new transfer only by its place in line. */
export async function checkNewTransfers(ctx, model) {
  const unnamed = model.transfers.filter(({ real }) => !real);
  for (const person of new Set(unnamed.map(transfer => transfer.person))) {
    const newestFirst = unnamed.filter(transfer => transfer.person === person).reverse();
    const rows = await ctx.db
      .selectFrom('bankTransfers')
      .select('id')
      .where(eb => eb.and({ walletId: person.real.walletId, isRecovered: false }))
      .orderBy('seq', 'desc')
      .limit(newestFirst.length)
      .execute();
    assert.equal(rows.length, newestFirst.length, `A transfer of the ${person.name} is missing.`);
    newestFirst.forEach((transfer, place) => (transfer.real = rows[place]));
  }
  if (unnamed.length > 0) {
    await checkTransfers(ctx, unnamed);
  }
}

/** The file that the server wrote is the one that the model's bank has paid. */
export function checkFile({ file, format, batch, lines }) {
  const read = readAsBank(file, format);
  const expected = lines.map(line => [referenceOf(line), line.kind, line.amountMinor]);
  assert.deepEqual([read.batch, read.lines.sort()], [batch, expected.sort()]);
}

const netToBank = transfers => transfers.reduce((sum, transfer) => sum + toBankMinor(transfer), 0);

/** What the ledger's `bank` account should hold, going by the model's records. */
export const bookedToBank = ({ transfers, ownerless }) =>
  netToBank([...transfers, ...ownerless].filter(transfer => !isUndone(transfer)));

/** The bank has paid no batch or transfer twice, and outside a pause the books say what it has moved. */
export async function checkBank(ctx, model) {
  const { files, cameBack } = model.bank;
  const paid = files.flatMap(({ lines }) => lines);
  assert.equal(new Set(files.map(({ batch }) => batch)).size, files.length);
  assert.equal(new Set(paid.map(referenceOf)).size, paid.length);
  if (!model.isPaused) {
    const kept = paid.filter(({ number }) => !cameBack.has(number));
    assert.equal(bookedToBank(model), netToBank([...kept, ...model.transfers.filter(isWaiting)]));
  }
  await checkTransfers(ctx, model.transfers);
  const count = async query => (await query.select('id').execute()).length;
  assert.deepEqual(
    {
      transfers: await count(ctx.db.selectFrom('bankTransfers')),
      cases: await count(ctx.db.selectFrom('cases').where('kind', '=', 'recovery')),
    },
    { transfers: model.transfers.length, cases: model.recoveryCases },
  );
}
