import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';

/** Hears how far a long piece of work has come. */
export type Progress = (text: string) => void;

/** Reads the database as it was at one instant, whatever commits meanwhile. */
export const inSnapshot = <T>(ctx: Context, read: (snapshot: Tx) => Promise<T>): Promise<T> =>
  ctx.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async db => {
      // Compiling these one-off scans takes longer than it saves.
      await sql`set local jit = off`.execute(db);
      return read({ ...ctx, db });
    });
