import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { inSnapshot } from '../../../platform/snapshot.ts';
import { noteOnPause } from '../pause.ts';
import type { Progress } from '../progress.ts';
import { CARD_CHECKS } from './cards.ts';
import type { Check, Fault } from './check.ts';
import { ORDER_CHECKS } from './orders.ts';
import { RECORD_CHECKS } from './records.ts';
import { SUM_CHECKS } from './sums.ts';

const CHECKS = [...SUM_CHECKS, ...CARD_CHECKS, ...ORDER_CHECKS, ...RECORD_CHECKS];
const MAX_FAULTS_NAMED = 50;

async function runCheck({ db }: Context, check: Check) {
  const { rows } = await sql<Fault & { total: number }>`
    select *, count(*) over () as total
    from (${check.faults}) faults (subject, problem, expected_minor, found_minor)
    order by subject limit ${MAX_FAULTS_NAMED}`.execute(db);
  return {
    check: check.name,
    faultCount: rows[0]?.total ?? 0,
    faults: rows.map(({ total, ...fault }) => ({ check: check.name, ...fault })),
  };
}

async function sumAccounts({ db }: Context) {
  const { rows } = await sql<{ account: string; entries: number; balanceMinor: number }>`
    select coalesce(account::text, 'wallets') as account, count(*) as entries,
      sum(amount_minor) as balance_minor
    from ledger_entries group by ledger_entries.account order by 1`.execute(db);
  return rows;
}

/** Recomputes the books. `faults` names the first few of each check, and is empty if all is well. */
export const audit = (ctx: Context, progress?: Progress) =>
  inSnapshot(ctx, async snapshot => {
    const results = [];
    for (const [index, check] of CHECKS.entries()) {
      progress?.(`Checking ${check.name} (${index + 1} of ${CHECKS.length})`);
      results.push(await runCheck(snapshot, check));
    }
    const faults = results.flatMap(result => result.faults);
    return {
      clean: faults.length === 0,
      accounts: await sumAccounts(snapshot),
      checks: results.map(({ check, faultCount }) => ({ check, faultCount })),
      faults,
      ...(await noteOnPause(snapshot)),
    };
  });
