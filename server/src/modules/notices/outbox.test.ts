import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sharedMarket } from '../../../test/support/market.ts';
import { transact } from '../../platform/context.ts';
import { queueNoticesFrom } from './outbox.ts';

const market = sharedMarket();

test('the planner knows of a mail to thousands as soon as the sender can see it', async () => {
  const { user } = await market.merchant();
  await sql`analyze notices`.execute(market.db);

  await transact(market.ctx, tx =>
    queueNoticesFrom(
      tx,
      sql`(select ${user.id}::uuid as user_id, '{}'::jsonb as content from generate_series(1, 2000))`,
    ),
  );

  const { rows } = await sql`select reltuples from pg_class where relname = 'notices'`.execute(
    market.db,
  );
  expect(rows).toEqual([{ reltuples: 2000 }]);
});
