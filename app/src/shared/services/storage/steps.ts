import { currencyOf, topUpRange, type Config, type LedgerEntry } from '@vendor-wallet/contract';
import { UNKNOWN_MARKET } from '@/config/market';
import { deviceStore } from '@/shared/services/device/deviceStore';

/** Passes every object in the cached answers through `convert`. */
async function convertCache(convert: (value: object) => object) {
  try {
    const saved = await deviceStore.getItem('queries');
    if (!saved) return;
    const cache = JSON.parse(saved, (_key, value) =>
      value instanceof Object ? convert(value) : value,
    );
    await deviceStore.setItem('queries', JSON.stringify({ ...cache, buster: '' }));
  } catch {
    // A cache can be fetched again, so a damaged one must not keep the cart and the keys shut.
    await deviceStore.removeItem('queries');
  }
}

const isOrder = (value: object): value is { events: unknown[] } =>
  'placedAt' in value && 'events' in value;

/** Each event raised the version by one, so this is never above the server's own number. */
const withVersion = (value: object) =>
  isOrder(value) ? { version: value.events.length, ...value } : value;

/** Format 2: cached orders have a `version`, and the cache is no longer tied to one release. */
export const addOrderVersions = () => convertCache(withVersion);

const isTopUp = (value: object): value is { status: string; checkoutUrl: string | null } =>
  'gatewayIntentId' in value;

function withCardFields(value: object) {
  if ('pendingTopUps' in value) return { refundRequest: null, ...value };
  if (!isTopUp(value)) return value;
  const awaited = value.checkoutUrl ? 'payer' : 'provider';
  return { waitingFor: value.status === 'pending' ? awaited : null, cardRefund: null, ...value };
}

/** Format 3: cached top-ups have `waitingFor` and `cardRefund`, and the wallet `refundRequest`. */
export const addCardFields = () => convertCache(withCardFields);

const isConfig = (value: object): value is Config => 'tradeInArrears' in value;

const isEntry = (value: object): value is LedgerEntry => 'balanceAfterMinor' in value;

/** Until format 4, a fee's date came only as its entry's memo. */
const withFeeDate = (value: object) =>
  isEntry(value) ? { ...value, feeDate: value.type === 'daily_fee' ? value.memo : null } : value;

/** What each cached answer gains, by a field that only it has. */
type Gains = Record<string, object | undefined>;

const withGains = (gains: Gains) => (value: object) =>
  Object.entries(gains).reduce(
    (gained, [mark, fields]) => (mark in value ? { ...fields, ...gained } : gained),
    value,
  );

const bankFieldsFor = (config?: Config): Gains => ({
  tradeInArrears: { feeRise: null },
  balanceAfterMinor: { bankTransfer: null },
  paidLate: { owedAgain: false },
  netMinor: { coveredMinor: 0 },
  week: { coveredRefunds: [] },
  payoutsHeld: {
    paused: false,
    unlinked: null,
    creditor: { name: 'Food Vendor Wallet', id: null },
  },
  nextChargeAt: config && {
    owedAgain: false,
    dailyFeeMinor: config.dailyFeeMinor,
    feeRise: null,
    waivedUntil: null,
    card: { maxMinor: topUpRange(currencyOf(config)).maxMinor, reason: null },
  },
});

/** Format 4: cached fees, takings, entries and the payout account tell of rises, waivers and the bank. */
export async function addBankFields() {
  let config: Config | undefined;
  await convertCache(value => (isConfig(value) ? (config = value) : value));
  const withBankFields = withGains(bankFieldsFor(config));
  await convertCache(value => withFeeDate(withBankFields(value)));
}

const AMENDMENT_FIELDS: Gains = {
  pickupAddress: {
    pickupLat: null,
    pickupLng: null,
    refundRequest: null,
    noShowAt: null,
    amendments: [],
  },
  nameSnapshot: { removedQuantity: 0, removedReason: null },
  acceptingOrders: { openUntil: null, pausedUntil: null, prepMinutes: null },
  closedReason: { closedAt: null, version: 0 },
  balanceAfterMinor: { orderNumber: null },
};

/** Format 5: cached orders have their amendments, merchants their times, and entries order numbers. */
export const addAmendmentFields = () => convertCache(withGains(AMENDMENT_FIELDS));

/** Format 6: the cached config names the market. */
export const addMarket = () =>
  convertCache(withGains({ tradeInArrears: { market: UNKNOWN_MARKET } }));
