import { PAGE_SIZE, type Place } from '@vendor-wallet/contract';
import { townsNamed, townsStarting, type Town } from './gazetteer.ts';
import { countQualifiers, countryName } from './qualifiers.ts';
import { wordsOf } from './spelling.ts';

const MAX_WORDS_IN_ADDRESS_TOWN = 4;
/** As in "New York, New York". */
const MAX_REPEATS = 2;
const CITY_POPULATION = 100_000;
/** Other names include old and doubtful ones, so a town found by one ranks as if it were smaller. */
const OTHER_NAME_WEIGHT = 0.05;
/** More than any number of words can score. */
const STANDS_ALONE_SCORE = 1000;
// "St" has become "saint" by now.
const STREET =
  /^(saint|street|ave|avenue|rd|road|blvd|boulevard|ln|lane|dr|drive|hwy|highway|way)$/;

/** A run of words that may be a town's name. Commas divide the text into parts. */
interface Phrase {
  words: string[];
  startsPart: boolean;
  wordsLeftInPart: number;
  /** The rest of the text, without house numbers and postcodes. */
  following: string[];
}

interface Match {
  town: Town;
  score: number;
  isComplete: boolean;
}

const withoutNumbers = (words: string[]) => words.filter(word => !/\d/.test(word));

function* phrasesOf(text: string): Generator<Phrase> {
  const parts = text.split(/[,;，、،]/).map(wordsOf);
  for (const [at, part] of parts.entries()) {
    const later = withoutNumbers(parts.slice(at + 1).flat());
    for (let end = 1; end <= part.length; end++) {
      const rest = withoutNumbers(part.slice(end));
      for (let start = 0; start < end; start++) {
        if (start === 0 || end - start <= MAX_WORDS_IN_ADDRESS_TOWN) {
          yield {
            words: part.slice(start, end),
            startsPart: withoutNumbers(part.slice(0, start)).length === 0,
            wordsLeftInPart: rest.length,
            following: [...rest, ...later],
          };
        }
      }
    }
  }
}

/** Leaves out bare numbers, and bounds the work on a text that says one name over and over. */
function worthTrying(phrases: Phrase[]): Phrase[] {
  const seen = new Map<string, number>();
  return phrases.toReversed().filter(({ words }) => {
    const times = (seen.get(words.join()) ?? 0) + 1;
    seen.set(words.join(), times);
    return times <= MAX_REPEATS && withoutNumbers(words).length > 0;
  });
}

const isWellKnown = (town: Town) => town.byMainName || town.population >= CITY_POPULATION;

/** How well the text reads if this phrase means this town. Zero if that is far-fetched. */
function scoreOf({ words, startsPart, wordsLeftInPart, following }: Phrase, town: Town): number {
  const qualifiers = countQualifiers(town, following);
  const explained = words.length + qualifiers;
  if (startsPart && Math.ceil(qualifiers) >= wordsLeftInPart) {
    return STANDS_ALONE_SCORE + explained;
  }
  // Among other words, since nearly every short word is the name of some village.
  const isLikely = qualifiers >= 1 || (isWellKnown(town) && words.join('').length > 3);
  const namesStreet = wordsLeftInPart > 0 && STREET.test(following[0] ?? '');
  // An address ends with its town, so of two readings the one with less left over wins.
  return isLikely && !namesStreet ? explained / (1 + following.length - qualifiers) : 0;
}

function matchesOf(phrase: Phrase): Match[] {
  const spelling = phrase.words.join(' ');
  const scored = (isComplete: boolean) => (town: Town) => ({
    town,
    score: scoreOf(phrase, town),
    isComplete: isComplete && isWellKnown(town),
  });
  const mayBeHalfTyped = phrase.startsPart && phrase.following.length === 0;
  return [
    ...townsNamed(spelling).map(scored(true)),
    ...(mayBeHalfTyped ? townsStarting(spelling).map(scored(false)) : []),
  ];
}

const weightOf = ({ population, byMainName }: Town) =>
  population * (byMainName ? 1 : OTHER_NAME_WEIGHT);

/** The towns that explain most of a name or an address: whole names first, then largest first. */
export function findPlaces(text: string): Place[] {
  const matches = worthTrying([...phrasesOf(text)]).flatMap(matchesOf);
  const best = matches.reduce((most, { score }) => Math.max(most, score), 0);
  const towns = matches
    .filter(({ score }) => score > 0 && score === best)
    .sort(
      (a, b) => Number(b.isComplete) - Number(a.isComplete) || weightOf(b.town) - weightOf(a.town),
    )
    .map(({ town }) => [town.id, town] as const);
  return [...new Map(towns).values()]
    .slice(0, PAGE_SIZE)
    .map(({ name, region, countryCode, lat, lng }) => ({
      name,
      region,
      country: countryName(countryCode),
      countryCode,
      lat,
      lng,
    }));
}
