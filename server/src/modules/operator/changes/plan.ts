import { formatMoney } from '@vendor-wallet/contract';
import type { Context, Tx } from '../../../platform/context.ts';
import type { CaseSubject, WhichCases } from '../../cases/index.ts';
import type { Input } from '../input.ts';

export type Details = Record<string, object[]>;

export interface Plan {
  /** What the trail files it under, such as `order <id>`. */
  subject: string;
  /** Opens a correction case, whose name `apply` gets for the ledger. */
  about?: CaseSubject;
  /**
   * For a change that could happen twice: the options that tell one from another, such as its
   * amount. With the same subject, options and reason, it is a repeat and changes nothing.
   */
  repeatKey?: unknown[];
  /** The open cases that it answers. */
  resolves?: WhichCases;
  /** Tables for the answer and its preview. They stay off the trail, so they may name people. */
  details?: Details;
  /** Makes the change and sums it up. The trail keeps that for ever, so it names no person. */
  apply(externalRef: string): Promise<string>;
  afterCommit?(ctx: Context): Promise<void>;
}

/** A command reads what was typed, calls the module that has the rules, and words the result. */
export type Change = (tx: Tx, input: Input & { reason: string }) => Promise<Plan>;

export const aboutUser = (userId: string) => ({ subject: `user ${userId}`, about: { userId } });

/** Things are as the operator wants them already. It is no failure, and nothing is recorded. */
export class NothingToDo extends Error {
  constructor(
    summary: string,
    readonly details?: Details,
  ) {
    super(summary);
  }
}

export function nothingToDoUnless(changed: unknown, otherwise: string): asserts changed {
  if (!changed) {
    throw new NothingToDo(otherwise);
  }
}

export const money = ({ settings }: Context, amountMinor: number): string =>
  formatMoney(amountMinor, settings.currency);

export const shortfall = (ctx: Context, shortfallMinor: number): string =>
  shortfallMinor > 0 ? ` The platform bears a shortfall of ${money(ctx, shortfallMinor)}.` : '';
