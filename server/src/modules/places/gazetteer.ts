/**
 * Reads the two files of tab-separated lines that scripts/lib/gazetteer.ts writes.
 *
 * - towns.tsv, largest first: name, region, region code, country code, lat, lng, population.
 * - names.tsv, sorted: a spelling, the byte offset of its town, and 1 if it is the town's main name.
 */
import { join } from 'node:path';
import type { Place } from '@vendor-wallet/contract';
import { GAZETTEER_DIR } from '../../paths.ts';
import { openLineFile } from './line-file.ts';

export const TOWNS_FILE = join(GAZETTEER_DIR, 'towns.tsv');
export const NAMES_FILE = join(GAZETTEER_DIR, 'names.tsv');

// Three Latin letters, or one Chinese character. Less than that begins too many names to be of use.
const MIN_PREFIX_BYTES = 3;
const MAX_COMPLETIONS = 100;

export interface Town extends Omit<Place, 'country'> {
  id: number;
  regionCode: string;
  population: number;
  /** False if it was found by another name, as Mumbai is by "Bombay". */
  byMainName: boolean;
}

const open = () => ({ towns: openLineFile(TOWNS_FILE), names: openLineFile(NAMES_FILE) });
let opened: ReturnType<typeof open> | undefined;
const files = () => (opened ??= open());

function largestTowns(linePrefix: string, limit?: number): Town[] {
  const found = new Map<number, boolean>();
  for (const line of files().names.linesStarting(linePrefix)) {
    const id = parseInt(line.slice(line.indexOf('\t')), 10);
    found.set(id, found.get(id) || line.endsWith('\t1'));
  }
  return Array.from(Uint32Array.from(found.keys()).sort().subarray(0, limit), id => {
    const [name = '', region = '', regionCode = '', countryCode = '', ...figures] = files()
      .towns.lineAt(id)
      .split('\t');
    const [lat = 0, lng = 0, population = 0] = figures.map(Number);
    const byMainName = found.get(id) === true;
    return { id, name, region, regionCode, countryCode, lat, lng, population, byMainName };
  });
}

export const townsNamed = (spelling: string): Town[] => largestTowns(`${spelling}\t`);

export const townsStarting = (prefix: string): Town[] =>
  Buffer.byteLength(prefix) < MIN_PREFIX_BYTES ? [] : largestTowns(prefix, MAX_COMPLETIONS);
