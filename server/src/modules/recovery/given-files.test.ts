import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { routes } from '@vendor-wallet/contract';
import { describe, expect, test } from 'vitest';
import { ACH_SETTINGS, SEPA_SETTINGS } from '../../../test/support/bank-files.ts';
import { onPostgres } from '../../../test/support/databases.ts';
import { feesOf, passNights } from '../../../test/support/fees.ts';
import { balanceOf } from '../../../test/support/market.ts';
import { newFile } from '../../../test/support/operator.ts';
import {
  again,
  casesOf,
  payOut,
  payoutsOf,
  restorableMarket,
} from '../../../test/support/restore.ts';

function edited(file, edit) {
  const copy = newFile('edited.csv');
  writeFileSync(copy, edit(readFileSync(file, 'utf8')));
  return copy;
}

/** Only the first nine columns, so with no wallet and no control total. */
const asRelease010 = text => text.replace(/^.+$/gm, line => line.split(',').slice(0, 9).join(','));

// The embedded database takes seconds to restore, so only the main cases run on it.
describe.runIf(onPostgres)('the files that it is given', () => {
  test('another market’s file is doubted, and refused if the backup has a batch of its number', async () => {
    const elsewhere = await restorableMarket();
    await payOut(await elsewhere.earner(2));
    const file = await elsewhere.settle();
    const before = await restorableMarket();
    const restoreWithNoBatch = await before.backUp();
    await payOut(await before.earner(1));
    await before.settle();
    const restore = await before.backUp();

    await expect((await restore()).recover([file])).rejects.toThrow('is another market’s');
    const { summary } = await (await restoreWithNoBatch()).recover([file], { preview: true });
    expect(summary).toContain('payouts of $20.00');
    expect(summary).toContain('Nobody in batch 1 is known here');
  });

  test('a file that turns up late is booked, and what was paid twice meanwhile has a case', async () => {
    const before = await restorableMarket();
    const stalls = [await before.earner(1), await before.earner(2), await before.earner(3)];
    const restore = await before.backUp();
    await payOut(stalls[0]);
    const first = await before.settle();
    await payOut(stalls[1]);
    const second = await before.settle();

    const market = await restore();
    await market.recover([second], { incomplete: true });
    await market.recover([first]);
    expect([await market.totalOf('bank'), await market.totalOf('losses')]).toEqual([3000, 0]);

    const { reference } = await payOut(stalls[2]);
    const restoreLater = await before.backUp();
    const third = await before.settle();
    const later = await restoreLater();
    await later.recover([]);
    await later.settle();
    const renumbered = edited(third, text => text.replace(/^3,/m, '4,'));
    await later.recover([renumbered]);
    expect(await casesOf(later)).toEqual([
      expect.stringMatching(new RegExp(`${reference} of .30.00 .* may have moved twice`)),
    ]);
  });

  test('a changed amount is refused, and nothing is booked', async () => {
    const before = await restorableMarket();
    await payOut(await before.earner(2));
    const restore = await before.backUp();
    const file = edited(await before.settle(), text => asRelease010(text).replace('20.00', '2.00'));

    const market = await restore();
    await expect(market.recover([file])).rejects.toThrow(
      'as a payout of $2.00, but it is a payout',
    );
    expect((await market.run('bank list')).batches).toEqual([]);
  });

  test('the CSV of release 0.1.0 goes by the business, unless two have its name', async () => {
    const before = await restorableMarket();
    const stall = await before.earner(2, { name: '=Café Olé' });
    const restore = await before.backUp();
    await before.earner(0, { name: '=Café Olé' });
    const restoreWithNamesake = await before.backUp();
    await payOut(stall);
    const file = edited(await before.settle(), asRelease010);

    await expect((await restoreWithNamesake()).recover([file])).rejects.toThrow('Add a column');
    const market = await restore();
    await market.recover([file]);
    expect(await balanceOf(again(market, stall))).toBe(0);
  });

  test.each([
    ['nacha', ACH_SETTINGS],
    ['sepa', SEPA_SETTINGS],
  ])('%s files are recovered, and only all of a batch', async (format, env) => {
    const before = await restorableMarket({ env });
    const [earner, debtor] = [await before.earner(2), await before.earner(0)];
    await passNights(before, debtor);
    const restore = await before.backUp();
    await payOut(earner);
    await debtor.call(routes.payFees);
    const folder = dirname(await before.settle({ format }));
    const files = readdirSync(folder).map(name => join(folder, name));

    const market = await restore();
    if (format === 'sepa') {
      await expect(market.recover(files.slice(1))).rejects.toThrow('Batch 1 has a second file.');
    }
    await market.recover(files);

    expect(await payoutsOf(again(market, earner))).toEqual([[1900, 'sent']]);
    expect((await feesOf(again(market, debtor))).feeStatus).toBe('active');
    expect([await market.totalOf('wallets'), await market.totalOf('bank')]).toEqual([0, 1800]);
  });
});
