import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';
import { isSameData } from '@/shared/utils/isSameData';

/**
 * `useMutation`, except that a repeat of the call under way shares its outcome and sends nothing. A
 * button turns busy too late to stop a second tap in the same frame.
 */
export function useSend<Result, Input = void>(options: UseMutationOptions<Result, Error, Input>) {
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
    return outcome;
  };

  // A failure shows as `error`.
  const mutate: typeof mutation.mutate = (...call) => void mutateAsync(...call).catch(() => {});

  return { ...mutation, mutate, mutateAsync };
}
