export class DeadlinePassed extends Error {}

/** Stops waiting for someone else's answer. It cannot stop their work, which may yet succeed. */
export function within<T>(ms: number, answer: T | Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout;
  const timeUp = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new DeadlinePassed(`No answer came within ${ms} ms.`)), ms);
  });
  return Promise.race([answer, timeUp]).finally(() => clearTimeout(timer));
}
