export class DeadlinePassed extends Error {}

/** Stops waiting for someone else's answer. It cannot stop their work, which may yet succeed. */
export function within<T>(
  ms: number,
  answer: T | Promise<T>,
  failure = (): Error => new DeadlinePassed(`No answer came within ${ms} ms.`),
): Promise<T> {
  let timer: NodeJS.Timeout;
  const timeUp = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(failure()), ms);
  });
  return Promise.race([answer, timeUp]).finally(() => clearTimeout(timer));
}
