import { useEffect, useState } from 'react';
import { SETTLE_MS } from '@/view/elements';

type Rows = readonly { id: string }[];

const hasShifted = (before: Rows, after: Rows) =>
  before.some(({ id }, place) => after[place]?.id !== id);

/**
 * True for a moment after rows change places, when a tap aimed at one would land on another.
 * A row added at the end moves nothing, so a stream of new orders never holds up the cook.
 */
export function useIsSettling(rows: Rows) {
  const [seen, setSeen] = useState(rows);
  const [lastShift, setLastShift] = useState<Rows | null>(null);
  // Set while rendering, so that the rows are never drawn in new places and open to taps.
  if (rows !== seen) {
    setSeen(rows);
    if (hasShifted(seen, rows)) setLastShift(rows);
  }

  useEffect(() => {
    if (!lastShift) return;
    const settling = setTimeout(() => setLastShift(null), SETTLE_MS);
    return () => clearTimeout(settling);
  }, [lastShift]);

  return lastShift !== null;
}
