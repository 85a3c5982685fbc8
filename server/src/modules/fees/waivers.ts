/**
 * A merchant has a waiver of its own and shares everybody's, and the later date counts. The nightly
 * job passes over a waived date as it comes, so a new date never reaches back.
 */
import { sql } from 'kysely';
import { hint } from '../../platform/bus.ts';
import type { Context, Tx } from '../../platform/context.ts';
import { found, invalidField } from '../../platform/refusal.ts';
import { lockMerchant } from '../merchants/index.ts';
import { queueNotices, queueNoticesFrom } from '../notices/index.ts';
import { addDays, localDate } from './calendar.ts';
import { owedMinorOf } from './debts.ts';
import { WAIVED_UNTIL } from './rates.ts';
import { updateSchedules, zonesInUse } from './schedule.ts';

const MAX_DAYS_AHEAD = 366;
/** Where a date ends last. */
const LAST_ZONE = 'Etc/GMT+12';

export interface Waived {
  /** The date that was replaced. */
  before: string | null;
  /** What was owed already, and still is. */
  owedMinor: number;
}

/** A date is past once it has ended in all of these zones. */
function checkDate({ clock }: Context, until: string, zones: string[]) {
  const [today = localDate(clock.now(), LAST_ZONE)] = zones
    .map(zone => localDate(clock.now(), zone))
    .sort();
  const latest = addDays(today, MAX_DAYS_AHEAD);
  if (until < today) {
    throw invalidField('until', `That date has passed. To end a waiver, give today, ${today}.`);
  }
  if (until > latest) {
    throw invalidField('until', `A waiver lasts a year at most. Give ${latest} or earlier.`);
  }
}

export const readWaivers = ({ db }: Context, merchantId: string) =>
  db
    .selectFrom('feeSchedules')
    .select(['waivedUntil as own', WAIVED_UNTIL.as('inForce')])
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();

/** Also gives the last date that is free, which is later if everybody's waiver is longer. */
export async function waiveFees(
  tx: Tx,
  merchantId: string,
  until: string,
): Promise<Waived & { lastFreeDate: string }> {
  const merchant = found(await lockMerchant(tx, { id: merchantId }), 'merchant');
  checkDate(tx, until, [merchant.timeZone]);
  const before = await readWaivers(tx, merchantId);
  await updateSchedules(tx, [merchant]).set({ waivedUntil: until }).execute();
  const lastFreeDate = (await readWaivers(tx, merchantId)).inForce ?? until;
  if (lastFreeDate !== before.inForce) {
    const { userId } = merchant;
    await queueNotices(tx, [{ userId, content: { kind: 'waiver_set', until: lastFreeDate } }]);
    hint(tx, userId, 'stall');
  }
  return { before: before.own, lastFreeDate, owedMinor: await owedMinorOf(tx, merchantId) };
}

/** Covers those who set up later, too. */
export async function waiveAllFees(tx: Tx, until: string): Promise<Waived> {
  checkDate(tx, until, await zonesInUse(tx));
  const terms = await tx.db
    .selectFrom('feeTerms')
    .selectAll()
    .forUpdate()
    .executeTakeFirstOrThrow();
  const lastFreeDate = sql`greatest(fee_schedules.waived_until, ${until}::date)`;
  await queueNoticesFrom(
    tx,
    sql`(select user_id, jsonb_build_object('kind', 'waiver_set', 'until', ${lastFreeDate}) as content
      from merchants join fee_schedules on merchant_id = id
      where ${lastFreeDate} is distinct from ${WAIVED_UNTIL})`,
  );
  await tx.db.updateTable('feeTerms').set({ waivedUntil: until }).execute();
  const { owedMinor } = await tx.db
    .selectFrom('dailyFees')
    .select(sql<number>`coalesce(sum(amount_minor), 0)::bigint`.as('owedMinor'))
    .where('status', '=', 'unpaid')
    .executeTakeFirstOrThrow();
  return { before: terms.waivedUntil, owedMinor };
}
