import type { Context } from '../../../platform/context.ts';
import { Refusal } from '../../../platform/refusal.ts';
import { Unreadable, type BankFile } from './contents.ts';
import { readCsv } from './csv/read.ts';
import { isNacha, readNacha } from './nacha/read.ts';
import { isXml, readSepa } from './sepa/read.ts';
import { openText, type TextFile } from './text.ts';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder. Name the files in it.',
  EACCES: 'You are not allowed to read it.',
  ERR_ENCODING_NOT_SUPPORTED: 'Its encoding cannot be read. Save it as UTF-8.',
};

function readerFor(text: TextFile) {
  if (isNacha(text)) {
    return readNacha;
  }
  return isXml(text) ? readSepa : readCsv;
}

function refuseRepeats({ transfers }: BankFile): void {
  const seen = new Set<string>();
  for (const { id } of transfers) {
    if (seen.has(id)) {
      throw new Unreadable(`Transfer ${id} is in it twice.`);
    }
    seen.add(id);
  }
}

/** Reads a file that `bank export` wrote, in any format. Where in doubt it refuses, and says why. */
export async function readBankFile({ settings }: Context, path: string): Promise<BankFile> {
  try {
    const text = await openText(path);
    const file = await readerFor(text)(text, settings.currency);
    refuseRepeats(file);
    return file;
  } catch (error) {
    if (error instanceof Unreadable) {
      const place = error.line ? `${path}, line ${error.line}` : path;
      throw new Refusal('invalid_request', `${place}: ${error.message}`);
    }
    const fault = FILE_FAULTS[String((error as NodeJS.ErrnoException).code)];
    throw fault ? new Refusal('invalid_request', `${path}: ${fault}`) : error;
  }
}
