import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { routes } from '@vendor-wallet/contract';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startReplicatedDatabase } from '../../scripts/faults/database.ts';
import { until } from '../../scripts/faults/until.ts';
import { findPostgresBin } from '../../scripts/lib/programs.ts';
import { newDatabaseEnv, startServe } from './support/cli.ts';
import { newPostgresDatabase, onPostgres } from './support/databases.ts';
import { linkAccount } from './support/fees.ts';
import { balanceOf, outcomesOf, startMarket } from './support/market.ts';
import { linesOf, newFile, operatorAt } from './support/operator.ts';
import { again } from './support/restore.ts';

async function earn200(market) {
  const merchant = await market.merchant({ menu: [{ name: 'Feast', priceMinor: 10_000 }] });
  await linkAccount(merchant);
  const consumer = await market.consumer({ balanceMinor: 20_000 });
  await market.order(consumer, merchant, { until: 'collected' });
  return merchant;
}

const tryPayout = async merchant => (await outcomesOf([merchant.call(routes.requestPayout)]))[0];

const tool = (name, ...args) => execFileSync(join(findPostgresBin(), name), args);

test('a payout made after the backup is not paid again', async () => {
  const before = await startServe();
  onTestFinished(() => before.stop());
  const [paid, other] = [await earn200(before), await earn200(before)];
  const [backup, first, second] = [newFile('backup'), newFile('1.csv'), newFile('2.csv')];
  await operatorAt(before.env).json('backup', backup);
  await paid.call(routes.requestPayout);
  await operatorAt(before.env).change('bank', 'export', first);
  await operatorAt(before.env).change('bank', 'confirm', '1');

  const env = await newDatabaseEnv();
  const operator = operatorAt(env);
  expect((await operator.run('restore', backup)).stdout).toContain('First run "recover"');
  const market = await startServe({ env });
  onTestFinished(() => market.stop());
  expect(await tryPayout(again(market, paid))).toBe('invalid_state');
  expect(await operator.refusal('recover', first, newFile('lost.csv'))).toContain('no such file');
  await operator.change('recover', first);

  expect(await balanceOf(again(market, paid))).toBe(0);
  await again(market, other).call(routes.requestPayout);
  await operator.change('bank', 'export', second);
  expect(linesOf(second).slice(1)).toEqual([expect.stringMatching(/^2,.*,payout,200\.00,/)]);
  expect(await operator.json('audit')).not.toHaveProperty('note');
});

test.runIf(onPostgres)(
  'pg_restore pauses payouts, for an ordinary role and under a running server',
  async () => {
    const url = new URL(await newPostgresDatabase());
    const role = url.pathname.slice(1);
    const admin = new pg.Client(url.href);
    await admin.connect();
    await admin.query(`create role ${role} login; alter database ${role} owner to ${role}`);
    await admin.end();
    url.username = role;
    const market = await startMarket({ env: { DATABASE_URL: url.href, LOG_LEVEL: 'silent' } });
    onTestFinished(market.close);
    const [merchant, dump] = [await earn200(market), newFile('dump')];
    tool('pg_dump', '--format=custom', '--no-comments', `--file=${dump}`, url.href);
    expect(await tryPayout(merchant)).toBe('ok');
    const operator = operatorAt(market.env);
    const file = newFile('bank.csv');
    await operator.change('bank', 'export', file);

    tool('pg_restore', '--clean', '--single-transaction', `--dbname=${url.href}`, dump);

    await until('the payout is refused', async () => (await tryPayout(merchant)) !== 'internal');
    expect(await tryPayout(merchant)).toBe('invalid_state');
    await operator.change('recover', file);
    expect(await tryPayout(merchant)).toBe('below_minimum');
  },
);

test.runIf(onPostgres)('a new timeline pauses payouts, and a crash does not', async () => {
  const database = await startReplicatedDatabase(onTestFinished);
  const market = await startMarket({ env: { DATABASE_URL: database.url, LOG_LEVEL: 'silent' } });
  onTestFinished(market.close);
  const [first, second] = [await earn200(market), await earn200(market)];
  const answerTo = async merchant => {
    await until('it answers', async () => (await outcomesOf([balanceOf(merchant)]))[0] === 'ok');
    return tryPayout(merchant);
  };

  await database.restart('immediate');
  expect(await answerTo(first)).toBe('ok');

  database.killPrimary();
  await database.promoteStandby();
  expect(await answerTo(second)).toBe('invalid_state');
  await operatorAt(market.env).change('recover');
  expect(await tryPayout(second)).toBe('ok');
});
