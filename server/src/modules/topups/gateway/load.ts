import { pathToFileURL } from 'node:url';
import type { Currency } from '@vendor-wallet/contract';
import { SetupError } from '../../../platform/refusal.ts';
import type { OpenGateway, PaymentGateway } from './types.ts';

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
