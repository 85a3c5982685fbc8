/** Finds seeds for the short run, on the model alone. Run it with `node --import tsx`. */
import { STEPS_PER_SEED, unreached } from './coverage.ts';
import { seededRandom } from './random.ts';
import { START_MS } from './site.ts';
import { newWalk, planStep } from './walk.ts';

const MAX_SEEDS = 20;
const TRAILS_KEPT = 10;
const SEEDS_TRIED = 200;

/** No plan is carried out, so this is all of a site that is needed. */
const NO_SITE = { server: { ctx: { settings: {} } }, fileNamed: name => name };

function extend(trail, seed) {
  const walk = structuredClone(trail.walk);
  const random = seededRandom(seed, walk.taken);
  for (let step = 0; step < STEPS_PER_SEED; step++) {
    planStep(walk, random, NO_SITE);
  }
  return { walk, seeds: [...trail.seeds, seed], left: unreached(walk) };
}

/** What few of the trails have reached counts for more. */
function bestOf(trails) {
  const costs = new Map();
  for (const name of new Set(trails.flatMap(({ left }) => left))) {
    const reachedBy = trails.filter(({ left }) => !left.includes(name)).length;
    costs.set(name, Math.log(trails.length / (reachedBy + 1)) + 1);
  }
  return trails
    .map(trail => ({ ...trail, cost: trail.left.reduce((sum, name) => sum + costs.get(name), 0) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, TRAILS_KEPT);
}

let trails = [{ walk: newWalk(START_MS), seeds: [] }];
do {
  const seeds = Array.from({ length: SEEDS_TRIED }, (_, index) => index + 1);
  trails = bestOf(trails.flatMap(trail => seeds.map(seed => extend(trail, seed))));
  console.log(`[${trails[0].seeds.join(', ')}] leaves ${trails[0].left.length} unreached.`);
} while (trails[0].left.length > 0 && trails[0].seeds.length < MAX_SEEDS);
trails[0].left.forEach(name => console.log(`  ${name}`));
