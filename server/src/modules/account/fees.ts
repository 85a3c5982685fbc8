import type { FeeStatement } from '@vendor-wallet/contract';
import type { Context } from '../../platform/context.ts';
import type { Member } from '../../platform/http/actor.ts';
import { readStatement } from '../fees/index.ts';
import { cardAllowanceOf } from '../topups/index.ts';

export const describeFees = async (
  ctx: Context,
  owner: Member,
  page?: string,
): Promise<FeeStatement> => ({
  ...(await readStatement(ctx, owner, page)),
  card: await cardAllowanceOf(ctx, owner),
});
