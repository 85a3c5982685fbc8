import { credit } from './fees.ts';
import { DAY_MS, MINUTE_MS, sumOf, takeBack } from './market.ts';

const [MIN_MINOR, MAX_MINOR] = [500, 50_000];

function overMerchantCap(market, merchant, amountMinor) {
  const counted = merchant.topUps.filter(
    ({ status, startedMs }) => status !== 'failed' && startedMs > market.nowMs - 30 * DAY_MS,
  );
  const owedMinor = sumOf(merchant.unpaid);
  const roomMinor = 60 * market.feeMinor + MIN_MINOR - sumOf(counted);
  // Beyond the cap a debt may still be cleared, by one payment at a time.
  const isForDebt = minor => owedMinor > 0 && minor <= Math.max(MIN_MINOR, owedMinor);
  const underWay = counted.some(
    other => other.status === 'pending' && isForDebt(other.amountMinor),
  );
  return amountMinor > roomMinor && (!isForDebt(amountMinor) || (underWay && roomMinor < 0));
}

export function startTopUp(market, topUp) {
  const { person, amountMinor } = topUp;
  if (amountMinor < MIN_MINOR || amountMinor > MAX_MINOR) {
    return 'invalid_request';
  }
  const failedToday = person.topUps.filter(
    ({ status, endedMs }) => status === 'failed' && endedMs > market.nowMs - DAY_MS,
  );
  if (failedToday.length >= 10) {
    return 'rate_limited';
  }
  if (person.role === 'merchant' && overMerchantCap(market, person, amountMinor)) {
    return 'limit_reached';
  }
  Object.assign(topUp, { status: 'pending', startedMs: market.nowMs, chargedBackMinor: 0 });
  person.topUps.push(topUp);
  market.topUps.push(topUp);
  market.pendingTopUps.add(topUp);
  return 'ok';
}

function end(market, topUp, status) {
  Object.assign(topUp, { status, endedMs: market.nowMs });
  market.pendingTopUps.delete(topUp);
}

/** Only the first genuine word on a top-up counts, and only an exact success credits. */
export function receiveWebhook(market, topUp, webhook) {
  if (webhook.forged || webhook.stale) {
    return 'unauthorized';
  }
  if (webhook.unknownIntent) {
    return 'not_found';
  }
  if (topUp.status === 'pending') {
    const exact = webhook.amountMinor === topUp.amountMinor && webhook.currency === 'USD';
    end(market, topUp, exact ? webhook.status : 'failed');
    if (topUp.status === 'succeeded') {
      market.fromCardsMinor += topUp.amountMinor;
      credit(topUp.person, topUp.amountMinor);
    }
  }
  return 'ok';
}

export function abandonTopUps(market) {
  for (const topUp of market.pendingTopUps) {
    if (market.nowMs >= topUp.startedMs + 30 * MINUTE_MS && !topUp.paidAtGateway) {
      end(market, topUp, 'failed');
    }
  }
}

export function chargeBack(market, topUp, partMinor) {
  if (topUp.status !== 'succeeded') {
    return 'invalid_state';
  }
  const leftMinor = topUp.amountMinor - topUp.chargedBackMinor;
  const amountMinor = partMinor ?? leftMinor;
  if (leftMinor === 0 || amountMinor > leftMinor) {
    return leftMinor === 0 ? 'unchanged' : 'limit_reached';
  }
  const hasOrders = [...market.unfinishedOrders].some(order => order.consumer === topUp.person);
  if (hasOrders && amountMinor > topUp.person.balanceMinor) {
    return 'invalid_state';
  }
  topUp.chargedBackMinor += amountMinor;
  market.fromCardsMinor -= amountMinor;
  takeBack(market, topUp.person, amountMinor);
  return 'ok';
}
