import assert from 'node:assert/strict';
import { referenceOf } from '../bank-files.ts';
import { checkBooks } from '../checks/books.ts';
import * as rules from '../model/recovery.ts';
import { command, step } from './step.ts';
import { runJobs } from './time.ts';

/** A restore takes longer as the database grows, so the gaps grow too. */
const aBackupIsDue = ({ model, taken }) =>
  !model.backup && !model.isPaused && taken > 200 + 1.1 * (model.lastRecovery?.taken ?? 0);

/** It is seldom worth its time before the bank has had two files that the backup lacks. */
const aDisaster = ({ model, random }) =>
  model.backup &&
  (rules.filesAfter(model, model.backup.lastBatch.number).length >= 2 || random.chance(0.1));

const runRecover = (sim, { given, returned = [] }) =>
  command(sim, 'recover', undefined, {
    files: given.map(({ file }) => file),
    returned: returned.map(referenceOf).join(','),
  });

/** The files come in any order, and now and then with an older one. */
function planRecovery(sim) {
  const { model, random, ctx, jobs, taken } = sim;
  const missed = rules.filesAfter(model, model.lastBatch.number);
  if (missed.length > 1 && random.chance(0.5)) {
    return { expected: 'invalid_request', act: () => runRecover(sim, { given: missed.slice(1) }) };
  }
  const given = rules.filesAfter(model, model.lastBatch.number - Number(random.chance(0.4)));
  if (random.chance(0.5)) {
    given.reverse();
  }
  const recovery = { given, returned: rules.recover(model, given), taken };
  model.lastRecovery = recovery;
  runJobs(model);
  return {
    expected: 'ok',
    async act() {
      const isDone = await runRecover(sim, recovery);
      assert.equal(await runRecover(sim, recovery), false);
      await jobs.runAll();
      return isDone;
    },
    check: () => checkBooks(ctx, model),
  };
}

export const RESTORE_STEPS = {
  'back up': step(4, aBackupIsDue, ({ model, site, key }) => {
    rules.backUp(model);
    return { expected: 'ok', act: () => site.backUp(site.fileNamed(`${key}.backup`)) };
  }),

  restore: step(2, aDisaster, ({ model, site }) => {
    rules.restore(model);
    runJobs(model);
    return {
      expected: 'ok',
      async act() {
        await site.restore(model.rates.at(-1).feeMinor);
        await site.server.jobs.runAll();
      },
    };
  }),

  recover: step(
    3,
    ({ model, random }) => model.isPaused || (model.lastRecovery && random.chance(0.2)),
    sim =>
      sim.model.isPaused
        ? planRecovery(sim)
        : { expected: 'unchanged', act: () => runRecover(sim, sim.model.lastRecovery) },
  ),
};
