import type { Generated } from 'kysely';

export type CaseKind =
  /** A card may have been charged for a top-up that credited nothing. */
  | 'stranded_payment'
  /** The gateway says that a top-up succeeded, but its webhook never came. */
  | 'missing_webhook'
  /** The gateway does not say what became of a top-up. */
  | 'stuck_top_up'
  /** The provider took money back from a credited top-up. */
  | 'reversal'
  /** A consumer wants their unspent balance. */
  | 'balance_refund'
  /** Money has left a wallet for a card, and the gateway does not say whether it got there. */
  | 'stuck_refund'
  /** A bank file that `recover` read does not fit the restored books. */
  | 'recovery'
  | 'order_problem'
  /** Nobody came for an order, or it is unfinished 12 hours after acceptance. */
  | 'order_overdue'
  /** One side of an order asks for its refund. */
  | 'order_refund'
  /** Customers have reported a stall or its photos. The case is filed under its merchant. */
  | 'stall_report'
  | 'account_closure'
  /** Opened and resolved by the operator's own correction, which names it in the ledger. */
  | 'correction';

declare module '../../platform/database/index.ts' {
  interface Tables {
    cases: {
      id: Generated<number>;
      occasion: string;
      kind: CaseKind;
      summary: string;
      userId: string | null;
      orderId: string | null;
      topUpId: string | null;
      openedAt: Date;
      resolvedAt: Date | null;
      resolution: string | null;
    };
    operatorActions: {
      id: Generated<number>;
      operator: string;
      command: string;
      subject: string;
      summary: string;
      reason: string;
      caseId: number | null;
      repeatHash: Buffer | null;
      doneAt: Date;
    };
  }
}
