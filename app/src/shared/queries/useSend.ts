import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { isSameData } from '@/shared/utils/isSameData';
import { useOutcomeWatch } from './unseenFailures';

interface Options<Result, Input> extends UseMutationOptions<Result, Error, Input> {
  /** The caller finds out by itself what became of a request that got no answer. */
  settlesDoubt?: boolean;
}

/**
 * `useMutation`, except that a repeat of the call under way shares its outcome and sends nothing. A
 * button turns busy too late to stop a second tap in the same frame. Inside a `ChangeSubject`, a
 * failure that comes too late for the caller to show is kept for the screen in front.
 */
export function useSend<Result, Input = void>({
  settlesDoubt,
  ...options
}: Options<Result, Input>) {
  const watch = useOutcomeWatch({ settlesDoubt });
  const mutation = useMutation(options);
  const underWay = useRef<{ input: unknown; outcome: Promise<Result> }>(undefined);

  const mutateAsync: typeof mutation.mutateAsync = (...call) => {
    const [input] = call;
    const earlier = underWay.current;
    if (earlier && isSameData(earlier.input, input)) return earlier.outcome;
    const outcome = mutation.mutateAsync(...call).finally(() => {
      if (underWay.current?.outcome === outcome) underWay.current = undefined;
    });
    underWay.current = { input, outcome };
    outcome.then(watch.succeeded, watch.failed);
    return outcome;
  };

  // A failure shows as `error`.
  const mutate: typeof mutation.mutate = (...call) => void mutateAsync(...call).catch(() => {});

  return { ...mutation, mutate, mutateAsync };
}
