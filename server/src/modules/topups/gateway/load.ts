import { pathToFileURL } from 'node:url';
import type { Currency } from '@vendor-wallet/contract';
import { SetupError } from '../../../platform/refusal.ts';
import { currencyFor, type Settings } from '../../../platform/settings.ts';
import type { OpenGateway, PaymentGateway } from './types.ts';

/**
 * A module that hands amounts straight to its provider assumes the digits of ISO 4217. Where this
 * database counts otherwise, it would charge a fraction of what we credit, and nothing would show it.
 */
export function refuseUnconfirmedDigits({ currency, gatewayMinorDigits }: Settings): void {
  const { code, minorDigits } = currency;
  const moduleDigits = gatewayMinorDigits ?? currencyFor(code).minorDigits;
  if (moduleDigits !== minorDigits) {
    throw new SetupError(
      `This database counts ${code} with ${minorDigits} decimal places, and your gateway module is taken to expect ${moduleDigits}. Check that it converts amounts by currency.minorDigits, then set GATEWAY_MINOR_DIGITS=${minorDigits}.`,
    );
  }
}

/** Loads the operator's module now, so that a fault in it stops the start and not a payment. */
export async function loadGateway(path: string, currency: Currency): Promise<PaymentGateway> {
  try {
    const loaded: { default?: OpenGateway } = await import(pathToFileURL(path).href);
    const gateway =
      typeof loaded.default === 'function' ? await loaded.default({ currency }) : null;
    if (typeof gateway?.createTopUp !== 'function' || typeof gateway.status !== 'function') {
      throw new Error('Its default export must be a function that returns {createTopUp, status}.');
    }
    return gateway;
  } catch (cause) {
    throw new SetupError(`PAYMENT_GATEWAY: Cannot use ${path}. ${String(cause)}`, { cause });
  }
}
