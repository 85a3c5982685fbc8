import { routes } from '@vendor-wallet/contract';
import { operate } from '../../server/src/modules/operator/index.ts';
import { changeProfile, linkAccount } from '../../server/test/support/fees.ts';
import { newFile } from '../../server/test/support/operator.ts';

export const runCommand = (market, command, more) =>
  operate(market.ctx, { command, reason: 'Agreed', by: 'ops', ...more }, () => {});

export async function linkedMerchant(market, { balanceMinor = 0, autoDebit = false } = {}) {
  const merchant = await market.merchant();
  if (balanceMinor) await market.topUp(merchant, balanceMinor);
  await linkAccount(merchant);
  await changeProfile(merchant, { autoDebit });
  return merchant;
}

/** Exports all that waits, and confirms it. */
export async function sendToBank(market) {
  await runCommand(market, 'bank export', { file: newFile('bank.csv') });
  const unconfirmed = market.db.selectFrom('bankBatches').where('confirmedAt', 'is', null);
  const { id } = await unconfirmed.select('id').executeTakeFirst();
  await runCommand(market, 'bank confirm', { subject: String(id) });
}

export const mandatesOf = async (market, { email }) =>
  (await runCommand(market, 'user', { subject: email })).report.mandates;

export const payoutsOf = async merchant => (await merchant.call(routes.listPayouts)).items;

export const entryRow = (page, text) => page.getByTestId('ledger-entry').filter({ hasText: text });
