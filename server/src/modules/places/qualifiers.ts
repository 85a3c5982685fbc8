import type { Town } from './gazetteer.ts';
import { wordsOf } from './spelling.ts';

const ALSO_CALLED: Record<string, string[]> = {
  US: ['USA', 'United States of America'],
  GB: ['UK', 'Great Britain'],
  AE: ['UAE'],
};

const countries = new Intl.DisplayNames('en', { type: 'region' });

export const countryName = (countryCode: string) => countries.of(countryCode) ?? countryCode;

// The world has about 4,000 regions, which bounds this.
const labelsByRegion = new Map<string, string[][]>();

/** What people call a town's region and country, each as words, longest first. */
function labelsOf({ region, regionCode, countryCode }: Town): string[][] {
  const key = `${countryCode}.${regionCode}`;
  const labels =
    labelsByRegion.get(key) ??
    [region, regionCode, countryCode, countryName(countryCode), ...(ALSO_CALLED[countryCode] ?? [])]
      .map(wordsOf)
      .filter(label => label.length > 0)
      .sort((a, b) => b.length - a.length);
  labelsByRegion.set(key, labels);
  return labels;
}

/** A name that is half typed, or shortened as Ontario is to "ON" and Queensland to "QLD". */
function isShortFor(typed: string, name: string): boolean {
  if (typed.length > 3 || typed[0] !== name[0]) {
    return name.startsWith(typed);
  }
  return new RegExp([...typed].join('.*')).test(name);
}

/** How many of these words, from the first, name the town's region or country. A guess is worth less. */
export function countQualifiers(town: Town, words: string[]): number {
  const [first] = words;
  if (!first) {
    return 0;
  }
  const labels = labelsOf(town);
  const exact = labels.find(label => label.every((word, at) => word === words[at]));
  if (exact) {
    return exact.length + countQualifiers(town, words.slice(exact.length));
  }
  const isGuessed = (typed: string) => labels.some(label => isShortFor(typed, label.join(' ')));
  const guessed = isGuessed(words.join(' ')) ? words.length : Number(isGuessed(first));
  return guessed && guessed - 0.25 + countQualifiers(town, words.slice(guessed));
}
