/** Registers something to stop or remove. The last one registered goes first. */
export type Defer = (undo: () => unknown) => void;

/** Runs a script, and exits only after undoing what it started, also on a failure or Ctrl-C. */
export async function runTidily(script: (defer: Defer) => Promise<void>): Promise<never> {
  const undos: (() => unknown)[] = [];
  const interrupted = new Promise<never>((_resolve, reject) => {
    process.on('uncaughtException', reject);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => reject(`Stopped by ${signal}.`));
    }
  });
  const fail = (error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  };
  await Promise.race([script(undo => undos.push(undo)), interrupted]).catch(fail);
  while (undos.length > 0) {
    await Promise.resolve().then(undos.pop()).catch(fail);
  }
  process.exit();
}

/** Defers the removal of something that is still starting, so that an early Ctrl-C finds it too. */
export function removedLater<T extends { remove(): unknown }>(defer: Defer, starting: Promise<T>) {
  defer(async () => (await starting.catch(() => null))?.remove());
  return starting;
}

/** Runs a part of a script, and undoes what it started as soon as it is done. */
export async function withScope<T>(defer: Defer, part: (defer: Defer) => Promise<T>): Promise<T> {
  const undos: (() => unknown)[] = [];
  async function undoAll() {
    while (undos.length > 0) {
      await undos.pop()?.();
    }
  }
  defer(undoAll);
  return part(undo => undos.push(undo)).finally(undoAll);
}
