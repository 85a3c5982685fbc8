import { useEffect, useState } from 'react';
import { pocketRing } from '@/shared/services/device/pocketRing';
import { useOrderAlarm } from '@/shared/services/device/useOrderAlarm';

/** Long enough to lock the phone and pocket it. */
export const TEST_RING_MS = 15_000;

/** Its id is its own, so stopping it never stops an order's ring. */
const NOTICE = { id: 'alert-test', title: 'Test of your alert', body: 'This is not an order.' };

/** The notification that a pocketed phone sounds, or the app's own alarm. */
type Ring = 'pocket' | 'alarm';

/** Plays a ring as an order would. It stops by itself, and as soon as `mayPlay` ends. */
export function useTestRing(mayPlay: boolean) {
  const [playing, setPlaying] = useState<Ring | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  if (playing && !mayPlay) setPlaying(null);

  useOrderAlarm(playing === 'alarm');

  useEffect(() => {
    if (!playing) return;
    const end = setTimeout(() => setPlaying(null), TEST_RING_MS);
    return () => clearTimeout(end);
  }, [playing]);

  useEffect(() => {
    if (playing !== 'pocket') return;
    let isStopped = false;
    pocketRing.start(NOTICE, TEST_RING_MS).then(outcome => {
      if (outcome === 'shown' || isStopped) return;
      setHasFailed(true);
      setPlaying(null);
    });
    return () => {
      isStopped = true;
      pocketRing.stop(NOTICE.id);
    };
  }, [playing]);

  function play(ring: Ring) {
    setHasFailed(false);
    setPlaying(ring);
  }

  return { playing, hasFailed, play, stop: () => setPlaying(null) };
}
