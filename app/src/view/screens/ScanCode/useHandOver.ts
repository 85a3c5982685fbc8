import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@vendor-wallet/contract';
import { useEffect, useState } from 'react';
import { useDueHandOver } from '@/shared/queries/handOvers';
import { handOverSettled } from '@/shared/redux/handOvers';
import { useAppDispatch } from '@/shared/redux/store';
import { useIsInFront } from '@/shared/services/connectivity';

/** The order that this screen says to hand over. Each is told once, and only to someone who is looking. */
export function useHandOver(inSight: Order | undefined) {
  const dispatch = useAppDispatch();
  const due = useDueHandOver(inSight);
  const [shown, setShown] = useState(due);
  if (due && !shown) setShown(due);

  const isFocused = useIsFocused();
  const isInFront = useIsInFront();
  useEffect(() => {
    if (shown && isFocused && isInFront) dispatch(handOverSettled(shown.id));
  }, [shown, isFocused, isInFront, dispatch]);

  return shown;
}
