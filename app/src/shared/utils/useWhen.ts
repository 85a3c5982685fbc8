import { useEffectEvent, useLayoutEffect } from 'react';

/** Runs `action` each time that `condition` becomes true, before anything is drawn for it. */
export function useWhen(condition: boolean, action: () => void) {
  const act = useEffectEvent(action);
  useLayoutEffect(() => {
    if (condition) act();
  }, [condition]);
}
