import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

// A device may refuse, as in battery saver. Its screen then dims as it usually does.
const acceptRefusal = () => {};

/** Keeps the screen from sleeping for as long as `isAwake` holds. */
export function useScreenAwake(isAwake: boolean): void {
  const tag = useId();

  useEffect(() => {
    if (!isAwake) {
      return;
    }
    const hold = () => activateKeepAwakeAsync(tag).catch(acceptRefusal);
    hold();
    // A browser drops the hold whenever its tab is hidden.
    const subscription = AppState.addEventListener('change', state => state === 'active' && hold());
    return () => {
      subscription.remove();
      deactivateKeepAwake(tag).catch(acceptRefusal);
    };
  }, [isAwake, tag]);
}
