import { useRef } from 'react';

const OUT_OF_SIGHT_MS = 3000;

/**
 * A camera decodes the same code many times a second, and a wrong one must cost one attempt.
 * The returned handler passes a code on again only after it has been out of sight for a while.
 */
export function useFirstSighting(onCode: (text: string) => void) {
  const lastSeenMs = useRef(new Map<string, number>());

  return (text: string) => {
    const nowMs = Date.now();
    const unseenMs = nowMs - (lastSeenMs.current.get(text) ?? -Infinity);
    lastSeenMs.current.set(text, nowMs);
    if (unseenMs > OUT_OF_SIGHT_MS) {
      onCode(text);
    }
  };
}
