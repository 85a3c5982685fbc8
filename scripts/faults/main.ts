/** `npm run faults`: breaks servers and database under load, then accounts for every answer. */
import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { runTidily } from '../lib/tidy.ts';
import { ask, startReplicatedDatabase } from './database.ts';
import { startFleet, type Fleet } from './fleet.ts';
import { startLoad } from './load.ts';
import { operate } from './operator.ts';
import { phonesFor, pick } from './phones.ts';
import { until } from './until.ts';
import { verifyBankFile, verifyJournal } from './verify.ts';

const API_PROCESSES = 3;
const KILLS = 50;
/** Long enough for every client to run into an outage, and to retry. */
const OUTAGE_MS = 3000;

const say = (text: string) => console.log(`${process.uptime().toFixed().padStart(4)} s  ${text}`);

async function killProcesses(fleet: Fleet): Promise<void> {
  for (let kills = 1; kills <= KILLS; kills++) {
    const victim = await until('two processes are at work', () => {
      const working = fleet.processes.filter(api => api.acknowledgedWrites > 0);
      return working.length >= 2 && pick(working);
    });
    await sleep(randomInt(300));
    await fleet.killAndReplace(victim);
    if (kills % 10 === 0) {
      say(`Killed ${kills} API processes.`);
    }
  }
}

async function awaitRecovery({ processes }: Fleet): Promise<void> {
  processes.forEach(api => (api.acknowledgedWrites = 0));
  await until('every process takes writes again', () =>
    processes.every(api => api.acknowledgedWrites >= 20),
  );
  say(`All ${processes.length} processes take writes.`);
}

await runTidily(async defer => {
  const database = await startReplicatedDatabase(defer);
  const fleet = startFleet(API_PROCESSES, database.url);
  defer(fleet.remove);
  const { newPhone, counts } = phonesFor(fleet);
  const load = await startLoad(newPhone);
  say(`Started PostgreSQL, its synchronous standby, ${API_PROCESSES} API processes and the load.`);

  await killProcesses(fleet);
  await awaitRecovery(fleet);

  await database.restart('fast');
  say('Restarted the database.');
  await awaitRecovery(fleet);

  database.cutOffStandby();
  await until('commits wait for the standby', database.isWaitingForStandby);
  await sleep(OUTAGE_MS);
  await database.restart('immediate');
  say('Cut the standby off, and crashed the primary with commits that only it has.');
  await sleep(OUTAGE_MS);

  database.killPrimary();
  await database.promoteStandby();
  say('Killed the primary, and promoted the standby.');
  await awaitRecovery(fleet);

  assert(await load.isPaused(), 'Money could leave a promoted standby before `recover`.');
  await operate(database.standby, 'recover', '--reason', 'Failover', '--yes');
  say('Payouts and debits were paused, and `recover` has let them go again.');

  const open =
    "select from top_ups where status = 'pending' union all select from orders where status = 'placed'";
  const journal = await load.finish(
    async () => (await ask(database.standby, open)).length === 0,
    () => operate(database.standby, 'refund', '--requested', '--reason', 'End of the run', '--yes'),
  );
  say(
    `${counts.answered} answers, after ${counts.unanswered} retries for no reply and ${counts.unavailable} for a 503.`,
  );

  await verifyJournal(database.standby, journal);
  const { topUps, orders, removals, refundRequests, payouts, debits, nights } = journal;
  say(
    `Each is there exactly once: ${topUps.size} top-ups, ${orders.size} orders, ${removals.size} removals, ${refundRequests.size} refund requests, ${payouts.size} payouts, ${debits.size} debits, and the fees of ${nights.length} nights.`,
  );
  await verifyBankFile(defer, database.standby, journal);
  await operate(database.standby, 'audit');
  say('Every balance and the bank file follow from what the run did, and the audit is clean.');
});
