import { IdInput, PAGE_SIZE, parseMoney } from '@vendor-wallet/contract';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { invalidField } from '../../platform/refusal.ts';
import type { Settings } from '../../platform/settings.ts';

/** A command's arguments and options, as typed. Each command reads the ones that it declares. */
export interface Input {
  /** An id, an email or a number. */
  subject: string;
  /** An absolute path. */
  file: string;
  /** Absolute paths. */
  files?: string[];
  returned?: string;
  incomplete?: boolean;
  amount?: string;
  holder?: string;
  account?: string;
  accountType?: string;
  format?: string;
  /** The command's own settings for a bank file, which a running sandbox may lack. */
  originator?: Settings['originator'];
  from?: string;
  to?: string;
  until?: string;
  all?: boolean;
  requested?: boolean;
  overdue?: boolean;
  limit?: string;
  skip?: string;
  reason?: string;
  by?: string;
  /** Makes the change, reports it and rolls it back. */
  preview?: boolean;
  /** The summary that the operator agreed to. */
  agreedTo?: string;
}

export function parsed<T>(schema: z.ZodType<T>, name: string, typed: unknown): T {
  const result = schema.safeParse(typed);
  if (!result.success) {
    throw invalidField(name, result.error.issues.map(issue => issue.message).join(' '));
  }
  return result.data;
}

export const parseId = (name: string, typed: string): string => parsed(IdInput, name, typed.trim());

const Count = z
  .string()
  .trim()
  .regex(/^\d{1,9}$/, 'Use a whole number.')
  .transform(Number);

export const parseNumber = (name: string, typed: string): number => parsed(Count, name, typed);

export function parseAmount({ settings }: Context, typed?: string): number | undefined {
  const amount = typed === undefined ? undefined : parseMoney(typed, settings.currency);
  if (amount && !amount.ok) {
    throw invalidField('amount', amount.message);
  }
  return amount?.amountMinor;
}

const MAX_ROWS = 1000;
const Limit = Count.refine(rows => rows >= 1 && rows <= MAX_ROWS, `Use 1 to ${MAX_ROWS}.`);

/** Reads the part of a list that `--limit` and `--skip` ask for, and tells whether more follows. */
export async function readWindow<DB, Table extends keyof DB, Row>(
  list: SelectQueryBuilder<DB, Table, Row>,
  input: Input,
) {
  const limit = parsed(Limit.default(PAGE_SIZE), 'limit', input.limit);
  const skip = parsed(Count.default(0), 'skip', input.skip);
  const rows = await list
    .limit(limit + 1)
    .offset(skip)
    .execute();
  return { rows: rows.slice(0, limit), more: rows.length > limit };
}
