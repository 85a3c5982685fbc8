/**
 * Timers for what must go on in a pocket. Android runs JavaScript's own only while it draws frames,
 * so these also fire whenever a native clock calls `runOverdueTimers`.
 */
interface Timer {
  dueMs: number;
  fire: () => void;
}

const pending = new Set<Timer>();

/** Returns the function that cancels it. */
export function after(delayMs: number, action: () => void): () => void {
  const timer = { dueMs: performance.now() + delayMs, fire };
  const id = setTimeout(fire, delayMs);
  pending.add(timer);

  function cancel() {
    clearTimeout(id);
    pending.delete(timer);
  }

  function fire() {
    if (!pending.has(timer)) return;
    cancel();
    action();
  }

  return cancel;
}

/** Repeats until the returned function is called. `nextDelayMs` is asked before each wait. */
export function repeat(nextDelayMs: (repeats: number) => number, action: () => void): () => void {
  let cancel: () => void;
  function wait(repeats: number) {
    cancel = after(nextDelayMs(repeats), () => {
      wait(repeats + 1);
      action();
    });
  }
  wait(0);
  return () => cancel();
}

export function runOverdueTimers() {
  const nowMs = performance.now();
  [...pending].filter(({ dueMs }) => dueMs <= nowMs).forEach(({ fire }) => fire());
}

/** A wait that doubles with each failure, up to a limit. */
export const backOffMs = (failures: number, firstMs: number, longestMs: number) =>
  Math.min(firstMs * 2 ** failures, longestMs);
