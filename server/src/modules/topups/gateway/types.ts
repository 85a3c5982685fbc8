import type { IncomingHttpHeaders } from 'node:http';

/** `failed` is final: the provider can no longer charge it. A card that was declined ends nothing. */
export type IntentStatus = 'pending' | 'succeeded' | 'failed';

/** What a provider may need to start a payment, beside its amount. */
export interface TopUpDetails {
  /** Our reference for this payment. */
  topUpId: string;
  /** The same for all of a person's top-ups, so that the provider's page can offer a saved card. */
  payerId: string;
  email: string;
  /** Where to send the payer afterwards, whatever the outcome. It leads back into the app. */
  returnUrl: string;
  webhookUrl: string;
  /** When we will ask to `cancel` it, if it is still unpaid. */
  expiresAt: Date;
}

export interface Intent {
  /** The provider's id for this payment. Its webhook names the same id. */
  intentId: string;
  /** The provider's own page for entering the card, which the app opens. */
  checkoutUrl?: string;
}

export interface WebhookRequest {
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  /** The bytes as they were sent, which is what a signature covers. */
  body: Buffer;
}

/** The provider's word that a payment has ended, or that money was taken back from it. */
export interface PaymentEvent {
  /** The provider's id for the message, kept so that an operator can find it there. */
  eventId?: string;
  intentId: string;
  status: 'succeeded' | 'failed' | 'reversed';
  /**
   * With `reversed`, the total taken back so far, by disputes and by refunds, our own included.
   * That total never falls: a dispute stays in it after it is won.
   */
  amountMinor: number;
  /** ISO 4217, in either case. */
  currency: string;
}

export type WebhookReading = PaymentEvent | PaymentEvent[] | null;

/** The seam between the wallet and a card provider. No card number crosses it. */
export interface PaymentGateway {
  createTopUp(amountMinor: number, details: TopUpDetails): Promise<Intent>;
  status(intentId: string): Promise<IntentStatus>;
  /** Whether a pending payment needs nothing more from its payer, as while a bank confirms it. */
  isProcessing?(intentId: string): Promise<boolean>;
  /** Ends the intent if it can, and gives its status afterwards, also if it had ended before. */
  cancel?(intentId: string): Promise<IntentStatus>;
  /**
   * Sends money back to the card. The same `refundId` never sends twice, so after a throw it is
   * called again. It gives `'refused'` if the provider has sent nothing and never will.
   */
  refund?(intentId: string, amountMinor: number, details: { refundId: string }): Promise<unknown>;
  /**
   * For a provider that does not send our Standard Webhooks format. It throws unless the request
   * is genuine, and gives null for a genuine message that is no `PaymentEvent`. If the message does
   * not say what changed, it gives a list of all that is true: a success, and any reversal since.
   */
  readWebhook?(request: WebhookRequest): WebhookReading | Promise<WebhookReading>;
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
  /**
   * Tries a good card or one that is declined, as a payer would, and gives the webhook that the
   * provider sent. For a decline there may be none.
   */
  finishCheckout(
    intent: Intent,
    outcome: 'succeeded' | 'failed',
  ): Promise<WebhookRequest | undefined>;
  /** For a provider whose test mode declines by amount and not by card. */
  declineMinor?: number;
  /** For a gateway with no `readWebhook`. */
  webhookSecret?: string;
  /** These two are given to `createTopUp`. By default they are at example.com. */
  returnUrl?: string;
  webhookUrl?: string;
  /**
   * Tries a good card on an intent that should have ended, and resolves whether or not it is taken.
   * A gateway with `cancel`, `refund` or `isProcessing` needs it.
   */
  tryToPay?(intent: Intent): Promise<unknown>;
  /** Pays by a method that then stays pending. A gateway with `isProcessing` needs it. */
  startProcessing?(intent: Intent): Promise<unknown>;
  /** The total of an intent's refunds in the provider's own records. A gateway with `refund` needs it. */
  refundedMinor?(intent: Intent): Promise<number>;
  /** For a gateway that reports `reversed`, these two take a part back and give its webhook. */
  refundOnDashboard?(intent: Intent, amountMinor: number): Promise<WebhookRequest>;
  dispute?(intent: Intent, amountMinor: number): Promise<WebhookRequest>;
}
