import { Refusal } from '../../platform/refusal.ts';
import type { OrderWithHistory } from './history.ts';
import type { ChangeKind } from './tables.ts';

/** Each change notifies the consumer, and stays in every copy of the order. */
export const MAX_CHANGES_OF_A_DETAIL = 20;

export function refuseEndlessChanges(
  { history }: OrderWithHistory,
  detail: string,
  kinds: ChangeKind[],
): void {
  if (history.filter(({ kind }) => kinds.includes(kind)).length >= MAX_CHANGES_OF_A_DETAIL) {
    throw new Refusal(
      'invalid_state',
      `An order’s ${detail} can be changed at most ${MAX_CHANGES_OF_A_DETAIL} times.`,
    );
  }
}
