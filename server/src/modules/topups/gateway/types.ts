import type { IncomingHttpHeaders } from 'node:http';

export type IntentStatus = 'pending' | 'succeeded' | 'failed';

export interface Intent {
  /** The provider's id for this payment. Its webhook names the same id. */
  intentId: string;
  /** The provider's own page for entering the card, which the app opens in a web view. */
  checkoutUrl?: string;
}

export interface WebhookRequest {
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  /** The bytes as they were sent, which is what a signature covers. */
  body: Buffer;
}

/** The provider's final word on one payment. */
export interface PaymentEvent {
  /** The provider's id for the message, kept so that an operator can find it there. */
  eventId?: string;
  intentId: string;
  status: 'succeeded' | 'failed';
  amountMinor: number;
  /** ISO 4217, in either case. */
  currency: string;
}

/** The seam between the wallet and a card provider. No card number crosses it. */
export interface PaymentGateway {
  createTopUp(amountMinor: number): Promise<Intent>;
  status(intentId: string): Promise<IntentStatus>;
  /**
   * For a provider that does not send our Standard Webhooks format. It throws unless the request
   * is genuine, and gives null for a genuine message that ends no payment.
   */
  readWebhook?(request: WebhookRequest): PaymentEvent | null | Promise<PaymentEvent | null>;
}

export interface GatewayCurrency {
  /** ISO 4217, in upper case. */
  code: string;
  /** An amount is in units of 10 to the minus this. A provider may count some currencies otherwise. */
  minorDigits: number;
}

/** The default export of the module that `PAYMENT_GATEWAY` names. It is called once, at start. */
export type OpenGateway = (deployment: {
  currency: GatewayCurrency;
}) => PaymentGateway | Promise<PaymentGateway>;

/** What the conformance checks need in order to drive a gateway in its provider's test mode. */
export interface GatewayRig {
  open: OpenGateway;
  currency: GatewayCurrency;
  /** Pays or fails an intent as its payer would, and gives the webhook that the provider sent. */
  finishCheckout(intent: Intent, outcome: PaymentEvent['status']): Promise<WebhookRequest>;
  /** For a provider whose test mode declines by amount and not by card. */
  declineMinor?: number;
  /** For a gateway with no `readWebhook`. */
  webhookSecret?: string;
}
