import { useServerNow } from '@/shared/services/serverClock';
import { isInDoubt, likelyByNow } from './cover';
import { useFinances } from './useFinances';

/** Gives nothing unless a fee has fallen due since the app last heard from the server. */
export function useFeeDoubt() {
  const finances = useFinances().data;
  const nowMs = useServerNow(60_000);
  return finances && isInDoubt(finances, nowMs) ? likelyByNow(finances, nowMs) : undefined;
}
