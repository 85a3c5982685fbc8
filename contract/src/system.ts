import { z } from 'zod';
import { FeeRise } from './fees.ts';
import { IdInput, Minor, Timestamp } from './fields.ts';
import { Market } from './market.ts';
import type { Currency } from './money.ts';
import { defineRoutes } from './route.ts';

export const Config = z.object({
  mode: z.enum(['sandbox', 'live']),
  market: Market,
  currency: z.string(),
  currencySymbol: z.string(),
  minorDigits: z.int(),
  /** The fee in force. */
  dailyFeeMinor: Minor,
  feeRise: FeeRise.omit({ firstDate: true }).nullable(),
  tradeInArrears: z.boolean(),
  /** The top-up amount that is always declined, if this server uses the local gateway. */
  testDeclineMinor: Minor.nullable(),
  /** Where the demo merchants trade, if this server has them. */
  demoPlace: z.object({ name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  now: Timestamp,
});
export type Config = z.output<typeof Config>;

export const currencyOf = (config: Config): Currency => ({
  code: config.currency,
  symbol: config.currencySymbol,
  minorDigits: config.minorDigits,
});

export const MAX_CLOCK_STEP_SECONDS = 800 * 86_400;

/** How a sandbox's local gateway treats payments. */
export const GatewaySwitches = z.object({
  /** Keeps them pending. Switching it off releases them. */
  hold: z.boolean(),
  /** Gives each new top-up a test checkout page, where it waits for its payer. */
  checkout: z.boolean(),
});
export type GatewaySwitches = z.output<typeof GatewaySwitches>;

export const systemRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once the server can serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Mode, the market’s name and links, currency, daily fee and the time',
    access: 'public',
    response: Config,
  },
  moveClock: {
    method: 'POST',
    path: '/sandbox/clock',
    summary: 'Sandbox only: moves the clock forward and runs every job that is due',
    access: 'public',
    body: z
      .object({
        advanceSeconds: z.number().min(0).max(MAX_CLOCK_STEP_SECONDS).optional(),
        now: z.iso.datetime({ offset: true }).optional(),
      })
      .refine(
        body => (body.advanceSeconds === undefined) !== (body.now === undefined),
        'Send either advanceSeconds or now.',
      ),
    response: z.object({ now: Timestamp }),
  },
  getGateway: {
    method: 'GET',
    path: '/sandbox/gateway',
    summary: 'Sandbox only: whether the local gateway holds top-ups, and has a checkout page',
    access: 'public',
    response: GatewaySwitches,
  },
  setGateway: {
    releasedAs: 'holdGateway',
    method: 'POST',
    path: '/sandbox/gateway',
    summary: 'Sandbox only: holds or releases top-ups, or switches their checkout page on or off',
    access: 'public',
    body: GatewaySwitches.partial(),
    response: GatewaySwitches,
  },
  linkTestPayoutAccount: {
    method: 'POST',
    path: '/sandbox/payout-account',
    summary: 'Sandbox only: links a test payout account',
    access: 'public',
    body: z.object({ merchantId: IdInput }),
    response: z.object({ payoutAccountId: z.string() }),
  },
});
