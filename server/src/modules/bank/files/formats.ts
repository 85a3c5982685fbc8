import type { Context } from '../../../platform/context.ts';
import { invalidField } from '../../../platform/refusal.ts';
import { csv } from './csv/write.ts';
import type { Format } from './format.ts';
import { nacha } from './nacha/write.ts';
import { sepa } from './sepa/write.ts';

const FORMATS = new Map<string, Format>(Object.entries({ csv, nacha, sepa }));

export function chooseFormat({ settings }: Context, typed = 'csv'): Format {
  const { code } = settings.currency;
  const usable = [...FORMATS].filter(([, { currency = code }]) => currency === code);
  const name = typed.trim().toLowerCase();
  const format = FORMATS.get(name);
  if (!format || (format.currency ?? code) !== code) {
    const why = format ? `${name} pays only in ${format.currency}. ` : '';
    const names = usable.map(([usableName]) => usableName).join(' or ');
    throw invalidField('format', `${why}For this market in ${code}, use ${names}.`);
  }
  return format;
}
