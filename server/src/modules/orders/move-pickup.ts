import type { routes } from '@vendor-wallet/contract';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { OrderWithHistory } from './history.ts';
import type { Party } from './queries.ts';
import { withLockedOrder } from './transition.ts';

export const movePickup = (
  ctx: Context,
  call: { by: Party; id: string; body: z.output<typeof routes.movePickup.body> },
): Promise<OrderWithHistory> =>
  withLockedOrder<OrderWithHistory>(ctx, call, async () => new Refusal('invalid_state'));
