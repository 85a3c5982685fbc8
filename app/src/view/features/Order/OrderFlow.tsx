import type { PropsWithChildren } from 'react';
import { useLiveUpdates } from '../../../shared/services/liveUpdates';

/** The parts of ordering that run whichever of a member's screens is open. */
export function OrderFlow({ children }: PropsWithChildren) {
  useLiveUpdates();
  return children;
}
