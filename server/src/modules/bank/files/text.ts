import { createReadStream } from 'node:fs';
import { detectFile } from 'chardet';

const SAMPLE_BYTES = 64 * 1024;

export interface TextFile {
  /** Its beginning, which tells its format. */
  head: string;
  chunks(): AsyncIterable<string>;
}

export async function openText(path: string): Promise<TextFile> {
  const encoding = await detectFile(path, { sampleSize: SAMPLE_BYTES });
  async function* chunks() {
    const decoder = new TextDecoder(encoding ?? undefined);
    for await (const bytes of createReadStream(path)) {
      yield decoder.decode(bytes, { stream: true });
    }
  }
  for await (const head of chunks()) {
    return { head, chunks };
  }
  return { head: '', chunks };
}
