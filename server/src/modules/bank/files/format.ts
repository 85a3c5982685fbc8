import type { Context } from '../../../platform/context.ts';
import type { Settings } from '../../../platform/settings.ts';
import type { BankTransferRow } from '../tables.ts';
import type { Batch, Line } from './lines.ts';

export type Kind = BankTransferRow['kind'];

/** What the operator asked for. */
export interface FileOrder {
  format: Format;
  file: string;
  originator: Settings['originator'];
}

export interface Limits {
  /** The most that one file takes: its count of transfers, and their sum of each kind. */
  capacity?: { transfers: number; totalMinor: number };
  /** Why it cannot hold a transfer, as a sentence. */
  misfit?(line: Line): string | undefined;
}

export interface Format extends Limits {
  /** The only one that it can pay in. */
  currency?: string;
  /** For a batch with these kinds of transfer. Refuses if a setting that they need is missing. */
  prepare(
    order: FileOrder,
    kinds: Kind[],
  ): { files: string[]; write(ctx: Context, batch: Batch): Promise<void> };
}
