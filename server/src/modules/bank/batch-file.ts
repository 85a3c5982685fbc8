import type { Context } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/snapshot.ts';
import { readBatch, refuseIfConfirmed } from './batches.ts';
import type { FileOrder } from './files/format.ts';
import { openBatch } from './files/lines.ts';

/** Writes the batch as it is now, and only then records that it has a file. */
export async function writeBatchFile(ctx: Context, id: number, order: FileOrder): Promise<void> {
  await inSnapshot(ctx, async snapshot => {
    await refuseIfConfirmed(snapshot, id);
    const batch = await openBatch(snapshot, await readBatch(snapshot, id));
    const kinds = [...new Set(batch.sections.map(section => section.kind))];
    await order.format.prepare(order, kinds).write(snapshot, batch);
  });
  await ctx.db
    .updateTable('bankBatches')
    .set({ writtenAt: ctx.clock.now() })
    .where('id', '=', id)
    .execute();
}
