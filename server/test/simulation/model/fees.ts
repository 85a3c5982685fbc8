import { hasAutoDebit, mandateRefusal, newMandate } from './accounts.ts';
import { feeDayAt } from './calendar.ts';
import { enter, merchantsOf, sumOf } from './market.ts';
import { feeFor } from './rates.ts';
import { queueTransfer } from './transfers.ts';

function restate(market, merchant) {
  if (merchant.feeStatus === 'suspended') {
    merchant.day = feeDayAt(market.nowMs, merchant);
  }
  if (merchant.unpaid.length === 0) {
    merchant.feeStatus = 'active';
  } else if (merchant.feeStatus !== 'suspended') {
    merchant.feeStatus = merchant.unpaid.length >= 3 ? 'suspended' : 'arrears';
  }
}

function payFromBalance(market, merchant, fee) {
  enter(market, merchant, 'fees', -fee.amountMinor);
  merchant.paidFromBalance.push(fee);
}

/** Pays whole fees, oldest first. */
export function settle(market, merchant) {
  while (merchant.unpaid[0]?.amountMinor <= merchant.balanceMinor) {
    payFromBalance(market, merchant, merchant.unpaid.shift());
  }
  restate(market, merchant);
}

export function credit(market, person, figure, amountMinor) {
  enter(market, person, figure, amountMinor);
  if (person.role === 'merchant') {
    settle(market, person);
  }
}

/** Money that comes back to a deleted account reopens its wallet, under a case. */
export function giveBack(market, person, figure, amountMinor) {
  Object.assign(person, { walletIsClosed: false, hasClosureCase: Boolean(person.deleted) });
  credit(market, person, figure, amountMinor);
}

function debitBank(market, person, fees, mandate) {
  const [amountMinor, { account }] = [sumOf(fees), mandate];
  queueTransfer(market, { kind: 'debit', person, amountMinor, account, mandate, fees });
  enter(market, person, 'paidIn', amountMinor);
  enter(market, person, 'fees', -amountMinor);
}

function chargeNight(market, merchant, fee) {
  if (merchant.balanceMinor >= fee.amountMinor) {
    payFromBalance(market, merchant, fee);
  } else if (hasAutoDebit(merchant)) {
    debitBank(market, merchant, [...merchant.unpaid.splice(0), fee], merchant.mandate);
  } else {
    merchant.unpaid.push(fee);
  }
  restate(market, merchant);
}

export function chargeFees(market) {
  const mayBeCharged = merchant => !market.isPaused || !hasAutoDebit(merchant);
  for (const merchant of merchantsOf(market).filter(mayBeCharged)) {
    const today = feeDayAt(market.nowMs, merchant);
    while (merchant.day < today && merchant.feeStatus !== 'suspended') {
      const day = ++merchant.day;
      const amountMinor = feeFor(market, merchant, day);
      if (amountMinor > 0) {
        chargeNight(market, merchant, { day, amountMinor });
      }
    }
  }
}

export function payByDebit(market, merchant) {
  const refusal = mandateRefusal(merchant);
  if (refusal || merchant.unpaid.length === 0 || market.isPaused) {
    return refusal ?? 'invalid_state';
  }
  debitBank(market, merchant, merchant.unpaid.splice(0), newMandate(market, merchant, 'once'));
  restate(market, merchant);
  return 'ok';
}

export function writeOff(market, merchant) {
  const owedMinor = sumOf(merchant.unpaid.splice(0));
  market.lostMinor += owedMinor;
  restate(market, merchant);
  return owedMinor > 0 ? 'ok' : 'unchanged';
}
