import { routes } from '@vendor-wallet/contract';
import { expect, test } from 'vitest';
import {
  changeProfile,
  feesOf,
  linkAccount,
  nightsOf,
  passNights,
  WEDNESDAY_NOON,
} from '../../../test/support/fees.ts';
import { sharedMarket } from '../../../test/support/market.ts';
import { SetAside } from '../../platform/jobs/set-aside.ts';
import { chargeDailyFees } from './charge.ts';

const market = sharedMarket({ at: WEDNESDAY_NOON });
const markRestoredAt = restoredAtSeq =>
  market.db.updateTable('restoreWatch').set({ restoredAtSeq }).execute();

test('after a restore, fees that could need a debit wait, and the others go on', async () => {
  const [debited, other] = [await market.merchant(), await market.merchant()];
  await linkAccount(debited);
  await changeProfile(debited, { autoDebit: true });
  await market.topUp(other, 500);

  await markRestoredAt(0);
  await passNights(market, other, 4);

  expect(await nightsOf(other)).toHaveLength(4);
  expect(await feesOf(debited)).toMatchObject({ feeStatus: 'active', items: [] });
  expect((await debited.call(routes.listFeeDebits)).items).toEqual([]);
  const setAside = new SetAside(market.ctx, chargeDailyFees.name);
  expect(await chargeDailyFees.runBatch(market.ctx, setAside)).toEqual({ more: false });
  expect(market.jobs.figures().filter(job => job.rowsSetAside > 0)).toEqual([]);

  await markRestoredAt(null);
  await market.advance(0);

  expect(await nightsOf(debited)).toEqual(await nightsOf(other));
  expect((await debited.call(routes.listFeeDebits)).items).toHaveLength(4);
});
