import type { Progress } from '../modules/operator/index.ts';
import { SECOND_MS } from '../platform/clock.ts';

const LOG_EVERY_MS = 2 * SECOND_MS;

/** On a terminal, one line that rewrites itself. In a log, a line now and then if the work is long. */
export async function withProgress<T>(work: (progress: Progress) => Promise<T>): Promise<T> {
  const { stderr } = process;
  if (stderr.isTTY) {
    const show = (text: string) => {
      stderr.cursorTo(0);
      stderr.clearLine(0);
      stderr.write(text);
    };
    return work(text => show(`${text}…`)).finally(() => show(''));
  }
  let loggedAtMs = performance.now();
  return work(text => {
    if (performance.now() - loggedAtMs > LOG_EVERY_MS) {
      loggedAtMs = performance.now();
      console.error(`${text}…`);
    }
  });
}
