import assert from 'node:assert/strict';
import { readStatement } from '../../../src/modules/earnings/statement.ts';
import { readRates } from '../../../src/modules/fees/index.ts';
import { readOwnMerchant } from '../../../src/modules/merchants/index.ts';
import { comingRise, feeInForce } from '../model/rates.ts';
import { statementsOf } from '../model/statements.ts';

export async function checkRates(ctx, model) {
  const rise = comingRise(model);
  assert.deepEqual(await readRates(ctx), {
    dailyFeeMinor: feeInForce(model),
    feeRise: rise
      ? { amountMinor: rise.feeMinor, startsAt: new Date(rise.afterMs).toJSON() }
      : null,
  });
}

/** Each month has the model's figures, and opens as the last one closed. The chain ends on the balance. */
export async function checkStatements(ctx, model, merchant) {
  const stall = await readOwnMerchant(ctx, merchant.real);
  let openingMinor = 0;
  for (const figures of statementsOf(model, merchant)) {
    const { month, salesMinor, paidInMinor, refundsMinor, feesMinor, payoutsMinor } = figures;
    const closingMinor =
      openingMinor + salesMinor + paidInMinor - refundsMinor - feesMinor - payoutsMinor;
    const shown = { name: merchant.name, ...(await readStatement(ctx, stall, month)) };
    assert.deepEqual(shown, { ...shown, ...figures, openingMinor, closingMinor });
    openingMinor = closingMinor;
  }
  assert.equal(openingMinor, merchant.balanceMinor);
}
