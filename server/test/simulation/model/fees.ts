import { DAY_MS, MINUTE_MS, sumOf } from './market.ts';

/** The number of the last local date whose 00:05 has come. */
export const feeDay = (market, { calendar }) =>
  Date.parse(`${calendar.format(market.nowMs - 5 * MINUTE_MS)} UTC`) / DAY_MS;

function restate(merchant) {
  if (merchant.unpaid.length === 0) {
    merchant.feeStatus = 'active';
  } else if (merchant.feeStatus !== 'suspended') {
    merchant.feeStatus = merchant.unpaid.length >= 3 ? 'suspended' : 'arrears';
  }
}

/** Any credit to a merchant settles whole fees, oldest first. */
export function credit(person, amountMinor) {
  person.balanceMinor += amountMinor;
  if (person.role === 'merchant') {
    while (person.unpaid[0]?.amountMinor <= person.balanceMinor) {
      person.balanceMinor -= person.unpaid.shift().amountMinor;
    }
    restate(person);
  }
}

/** Money that comes back to a deleted account reopens its wallet, under a case. */
export function giveBack(person, amountMinor) {
  Object.assign(person, { walletIsClosed: false, hasClosureCase: Boolean(person.deleted) });
  credit(person, amountMinor);
}

function debitBank(market, merchant, fees) {
  market.debits.push({ merchant, fees, account: merchant.account, nth: merchant.debitCount++ });
  market.toBankMinor -= sumOf(fees);
}

function chargeNight(market, merchant, fee) {
  if (merchant.balanceMinor >= fee.amountMinor) {
    merchant.balanceMinor -= fee.amountMinor;
  } else if (merchant.autoDebit) {
    debitBank(market, merchant, [...merchant.unpaid.splice(0), fee]);
  } else {
    merchant.unpaid.push(fee);
  }
  restate(merchant);
}

export function chargeFees(market) {
  for (const merchant of market.people.filter(({ role }) => role === 'merchant')) {
    const today = feeDay(market, merchant);
    while (merchant.day < today) {
      merchant.day += 1;
      if (merchant.feeStatus !== 'suspended') {
        chargeNight(market, merchant, { day: merchant.day, amountMinor: market.feeMinor });
      }
    }
  }
}

function debitRefusal({ account, debitsBlocked }) {
  if (!account) {
    return 'payout_account_required';
  }
  return debitsBlocked ? 'invalid_state' : null;
}

export function setAutoDebit(merchant, on) {
  const refusal = on && debitRefusal(merchant);
  if (!refusal) {
    merchant.autoDebit = on;
  }
  return refusal || 'ok';
}

export function payByDebit(market, merchant) {
  const refusal = debitRefusal(merchant);
  if (refusal || merchant.unpaid.length === 0) {
    return refusal ?? 'invalid_state';
  }
  debitBank(market, merchant, merchant.unpaid.splice(0));
  restate(merchant);
  return 'ok';
}

export function unlink(merchant, account) {
  if (merchant.account === account) {
    Object.assign(merchant, { account: null, autoDebit: false });
  }
}

function undoDebit(market, debit) {
  const { merchant, fees } = debit;
  debit.returned = true;
  market.toBankMinor += sumOf(fees);
  merchant.unpaid = [...merchant.unpaid, ...fees].sort((a, b) => a.day - b.day);
  Object.assign(merchant, { debitsBlocked: true, autoDebit: false });
  unlink(merchant, debit.account);
  if (merchant.deleted) {
    writeOff(market, merchant);
  } else {
    credit(merchant, 0);
  }
}

/** No step exports to the bank, so every other debit of the account still waits, and goes too. */
export function returnDebit(market, debit) {
  if (debit.returned) {
    return 'unchanged';
  }
  undoDebit(market, debit);
  market.debits
    .filter(other => other.merchant === debit.merchant && other.account === debit.account)
    .forEach(other => other.returned || undoDebit(market, other));
  return 'ok';
}

export function writeOff(market, merchant) {
  const owedMinor = sumOf(merchant.unpaid.splice(0));
  market.lostMinor += owedMinor;
  restate(merchant);
  return owedMinor > 0 ? 'ok' : 'unchanged';
}
