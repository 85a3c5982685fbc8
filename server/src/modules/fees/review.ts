import { debitsBlocked, isPaused } from '../bank/index.ts';
import { findMerchant } from '../merchants/index.ts';
import type { Review } from '../notices/index.ts';
import { reviewWarning } from './warn.ts';

/** A notice that asks for money offers only the ways that are open when it is sent. */
export const reviewFeeNotice: Review = async (ctx, notice) => {
  const content = await reviewWarning(ctx, notice);
  if (!content || !('unpaidCount' in content)) {
    return content;
  }
  const merchant = await findMerchant(ctx, { userId: notice.userId });
  const isBlocked = merchant && (await debitsBlocked(ctx, merchant.id));
  return { ...content, byCardOnly: isBlocked || (await isPaused(ctx)) };
};
