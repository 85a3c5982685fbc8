import { useEffect, useEffectEvent } from 'react';

/** Runs once a change is known to have been made, whether from its reply or from the order itself. */
export function useWhenDone(isDone: boolean, onDone: () => void) {
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) finish();
  }, [isDone]);
}
