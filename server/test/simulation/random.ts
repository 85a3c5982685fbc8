import { hash } from 'node:crypto';

/** Choices that follow from the seed, and from how many steps came before. */
export function seededRandom(seed, taken) {
  let draws = 0;
  const fraction = () =>
    hash('sha256', `${seed}:${taken}:${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const pick = items => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    chance: probability => fraction() < probability,
    recent: items => pick(items.slice(-8)),
  };
}
