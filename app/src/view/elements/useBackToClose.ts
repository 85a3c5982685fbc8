import { useEffect, useEffectEvent } from 'react';
import { backToClose } from '@/shared/services/device/backToClose';

/** Of several things that are open, Back closes the one that opened last. */
export function useBackToClose(isOpen: boolean, onClose: () => void) {
  const close = useEffectEvent(onClose);
  useEffect(() => (isOpen ? backToClose(() => close()) : undefined), [isOpen]);
}
