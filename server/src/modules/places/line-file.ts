import { fstatSync, openSync, readSync } from 'node:fs';

/** No line is longer, with its line break. */
export const MAX_LINE_BYTES = 256;

/**
 * A text file that is read in place, by byte offset: there is nothing to load and it takes no
 * memory. The reads are synchronous because each takes microseconds from the system's cache.
 */
export function openLineFile(path: string) {
  const file = openSync(path, 'r');
  const { size } = fstatSync(file);

  function read(offset: number, length: number): Buffer {
    const bytes = Buffer.allocUnsafe(length);
    return bytes.subarray(0, readSync(file, bytes, 0, length, offset));
  }

  function lineAt(offset: number): string {
    const bytes = read(offset, MAX_LINE_BYTES);
    return bytes.toString('utf8', 0, bytes.indexOf('\n'));
  }

  const lineStartFrom = (offset: number) =>
    offset && offset + read(offset - 1, MAX_LINE_BYTES).indexOf('\n');

  /** Where the first line that is not below `text` starts. */
  function bisect(text: string): number {
    let [low, high] = [0, size];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const start = lineStartFrom(middle);
      if (start < size && lineAt(start) < text) {
        low = start + 1;
      } else {
        high = middle;
      }
    }
    return lineStartFrom(low);
  }

  /** Only for a file whose lines are sorted. */
  function linesStarting(prefix: string): string[] {
    const start = bisect(prefix);
    if (!lineAt(start).startsWith(prefix)) {
      return [];
    }
    return read(start, bisect(`${prefix}\uffff`) - start - 1)
      .toString()
      .split('\n');
  }

  return { lineAt, linesStarting };
}
