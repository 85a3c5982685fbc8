/** A schedule counts dates, and the zone only says when each falls due. So none repeats or is skipped. */
import { sql } from 'kysely';
import type { Context, Tx } from '../../platform/context.ts';
import { anyOf, tableOf } from '../../platform/database/index.ts';
import { addDays, firstFeeDateAfter, scheduleFor } from './calendar.ts';
import { NEXT_FEE_MINOR } from './rates.ts';
import { BILLING_COLUMNS, type BilledMerchant } from './tables.ts';

/** Small enough that a request which needs one of a batch's merchants hardly notices the wait. */
const BATCH_SIZE = 250;

export type DueMerchant = BilledMerchant & { nextDate: string; feeMinor: number };

/** A batch of merchants, each with its next date and what that will cost. */
export const selectSchedules = ({ db }: Context) =>
  db
    .selectFrom('merchants')
    .innerJoin('feeSchedules', 'merchantId', 'id')
    .select([...BILLING_COLUMNS, 'nextDate', NEXT_FEE_MINOR.as('feeMinor')])
    .limit(BATCH_SIZE);

/** The next batch of merchants whose time to be charged, or warned, has come. */
export const selectDue = (ctx: Context, time: 'chargeAt' | 'warnAt') =>
  selectSchedules(ctx).where(time, '<=', ctx.clock.now()).orderBy(time);

export const updateSchedules = ({ db }: Context, merchants: BilledMerchant[]) =>
  db.updateTable('feeSchedules').where('merchantId', '=', anyOf(merchants.map(({ id }) => id)));

const readSchedule = ({ db }: Context, { id }: BilledMerchant) =>
  db.selectFrom('feeSchedules').selectAll().where('merchantId', '=', id).executeTakeFirstOrThrow();

export async function zonesInUse({ db }: Context): Promise<string[]> {
  const merchants = db.selectFrom('merchants').where('deletedAt', 'is', null);
  return (await merchants.select('timeZone').distinct().execute()).map(row => row.timeZone);
}

export async function startSchedule(tx: Tx, { id, timeZone }: BilledMerchant): Promise<void> {
  const schedule = scheduleFor(firstFeeDateAfter(tx.clock.now(), timeZone), timeZone);
  await tx.db
    .insertInto('feeSchedules')
    .values({ merchantId: id, ...schedule })
    .execute();
}

/** After the pin has moved: the same date is next, by the clocks of the new place. */
export async function rezoneFees(tx: Tx, merchant: BilledMerchant): Promise<void> {
  const before = await readSchedule(tx, merchant);
  if (before.chargeAt) {
    const schedule = scheduleFor(before.nextDate, merchant.timeZone);
    await updateSchedules(tx, [merchant]).set(schedule).execute();
  }
}

/** Dates that began under suspension are passed over for good. */
export async function nextFeeDate(ctx: Context, merchant: BilledMerchant): Promise<string> {
  const { nextDate, chargeAt } = await readSchedule(ctx, merchant);
  if (chargeAt) {
    return nextDate;
  }
  const upcoming = firstFeeDateAfter(ctx.clock.now(), merchant.timeZone);
  return upcoming > nextDate ? upcoming : nextDate;
}

export async function pauseFees(tx: Tx, merchants: BilledMerchant[]): Promise<void> {
  await updateSchedules(tx, merchants).set({ chargeAt: null, warnAt: null }).execute();
}

export async function resumeFees(tx: Tx, merchant: BilledMerchant): Promise<void> {
  const schedule = scheduleFor(await nextFeeDate(tx, merchant), merchant.timeZone);
  await updateSchedules(tx, [merchant]).set(schedule).execute();
}

export async function advanceSchedules(tx: Tx, merchants: DueMerchant[]): Promise<void> {
  // Zone arithmetic is slow, and a batch holds few different zones and dates.
  const groups = new Map<string, ReturnType<typeof scheduleFor> & { ids: string[] }>();
  for (const { id, nextDate, timeZone } of merchants) {
    const key = `${nextDate} ${timeZone}`;
    const group = groups.get(key) ?? { ...scheduleFor(addDays(nextDate, 1), timeZone), ids: [] };
    group.ids.push(id);
    groups.set(key, group);
  }
  const columns = 'ids uuid[], "nextDate" date, "chargeAt" timestamptz, "warnAt" timestamptz';
  await sql`
    update fee_schedules set next_date = "nextDate", charge_at = "chargeAt", warn_at = "warnAt"
    from ${tableOf([...groups.values()], columns)} advanced, unnest(ids) id
    where merchant_id = id`.execute(tx.db);
}
