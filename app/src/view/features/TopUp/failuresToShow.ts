import type { TopUp } from '@vendor-wallet/contract';

const FRESH_FOR_MS = 24 * 60 * 60_000;
const MAX_SHOWN = 3;

/** A failure shows for a day, and then until a later top-up succeeds. `topUps` is newest first. */
export function failuresToShow(topUps: TopUp[], nowMs: number): TopUp[] {
  const lastSuccessAt = topUps.find(({ status }) => status === 'succeeded')?.createdAt ?? '';
  return topUps
    .filter(
      ({ status, createdAt }) =>
        status === 'failed' &&
        (createdAt > lastSuccessAt || nowMs - Date.parse(createdAt) < FRESH_FOR_MS),
    )
    .slice(0, MAX_SHOWN);
}
