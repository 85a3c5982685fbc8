import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export interface TextFile {
  /** Its beginning, which tells its format. */
  head: string;
  chunks(): AsyncIterable<string>;
}

async function* decode(path: string, encoding: string, fatal = false) {
  const decoder = new TextDecoder(encoding, { fatal });
  for await (const bytes of createReadStream(path)) {
    yield decoder.decode(bytes, { stream: true });
  }
}

async function firstOf<T>(items: AsyncIterable<T>): Promise<T | undefined> {
  for await (const item of items) {
    return item;
  }
  return undefined;
}

/** Spreadsheets save UTF-16 behind its byte-order mark, UTF-8, or else the Windows code page. */
async function encodingOf(path: string): Promise<string> {
  const mark = await firstOf<string>(createReadStream(path, { encoding: 'hex', end: 1 }));
  if (mark === 'fffe' || mark === 'feff') {
    return mark === 'fffe' ? 'utf-16le' : 'utf-16be';
  }
  return finished(Readable.from(decode(path, 'utf-8', true)).resume()).then(
    () => 'utf-8',
    () => 'windows-1252',
  );
}

export async function openText(path: string): Promise<TextFile> {
  const encoding = await encodingOf(path);
  const chunks = () => decode(path, encoding);
  return { head: (await firstOf(chunks())) ?? '', chunks };
}
