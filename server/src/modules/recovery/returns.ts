/** No file of ours tells of a bounce or a cancellation, yet either may have funded a later payout. */
import type { Tx } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { findByReference, holdPayouts, waitingPayoutsOf } from '../bank/index.ts';
import { undoBankTransfer } from '../disputes/index.ts';
import { findMerchantEvenIfDeleted } from '../merchants/index.ts';
import { flagStillWaiting } from './cases.ts';
import { returnOwnerless } from './ownerless.ts';

const isNotFound = (error: unknown) =>
  error instanceof Refusal && error.problem.code === 'not_found';

/** Undoes the transfers that the operator named, each as soon as it is on record. */
export class Returns {
  count = 0;
  private readonly left: Set<string>;

  constructor(
    references: string[],
    private readonly externalRef: string,
  ) {
    this.left = new Set(references);
  }

  /** Gives whether that changed anything, or nothing if the transfer is not on record. */
  private async undo(tx: Tx, reference: string) {
    const transfer = await findByReference(tx, reference).catch(error =>
      isNotFound(error) ? undefined : Promise.reject(error),
    );
    if (!transfer) {
      return returnOwnerless(tx, reference, this.externalRef);
    }
    const cause = transfer.settledAt ? 'returned' : 'cancelled';
    return undoBankTransfer(tx, transfer, this.externalRef, cause);
  }

  async undoThoseOnRecord(tx: Tx): Promise<void> {
    for (const reference of this.left) {
      const isNew = await this.undo(tx, reference);
      if (isNew !== undefined) {
        this.count += Number(isNew);
        this.left.delete(reference);
      }
    }
  }

  refuseIfAnyIsLeft(): void {
    if (this.left.size > 0) {
      throw new Refusal(
        'not_found',
        `Neither the backup nor these files have ${[...this.left].join(' or ')}. Check it, or leave it out of --returned.`,
      );
    }
  }
}

/** Holds the payouts that still wait in wallets which fell short. Gives the count of new cases. */
export async function holdDoubtfulPayouts(tx: Tx, walletIds: string[], externalRef: string) {
  const doubtful = await waitingPayoutsOf(tx, walletIds);
  for (const payout of doubtful) {
    const merchant = await findMerchantEvenIfDeleted(tx, { walletId: payout.walletId });
    if (merchant) {
      await holdPayouts(tx, merchant.id, externalRef);
    }
    await flagStillWaiting(tx, payout);
  }
  return doubtful.length;
}
