import { randomUUID } from 'node:crypto';
import type { Context, Tx } from '../../platform/context.ts';
import { found } from '../../platform/refusal.ts';
import type { CaseKind } from './tables.ts';

export interface CaseSubject {
  userId?: string;
  orderId?: string;
  topUpId?: string;
}

export interface NewCase extends CaseSubject {
  /** Names what happened, such as `order:<id>:overdue`. A second case for it is not opened. */
  occasion: string;
  kind: CaseKind;
  summary: string;
}

/** Gives false if its occasion has a case already. */
export async function openCase(ctx: Context, details: NewCase): Promise<boolean> {
  const opened = await ctx.db
    .insertInto('cases')
    .values({ ...details, openedAt: ctx.clock.now() })
    .onConflict(conflict => conflict.column('occasion').doNothing())
    .returning('id')
    .execute();
  return opened.length > 0;
}

/** Gives the id of a case that is opened whatever came before. */
async function openAnother(ctx: Context, details: Omit<NewCase, 'occasion'>) {
  const occasion = `${details.kind}:${randomUUID()}`;
  const { id } = await ctx.db
    .insertInto('cases')
    .values({ ...details, occasion, openedAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** The case that a correction's ledger entries name. Gives its id. */
export const openCorrection = (ctx: Context, subject: CaseSubject, summary: string) =>
  openAnother(ctx, { ...subject, kind: 'correction', summary });

/**
 * Gives the id of the person's open case of this kind, which then cannot be resolved until the commit.
 * If none is open, one is, with no summary yet. Callers take turns on a lock of their own.
 */
export async function lockOpenCase(tx: Tx, which: { kind: CaseKind; userId: string }) {
  const standing = await selectOpen(tx, which).forNoKeyUpdate().executeTakeFirst();
  return standing?.id ?? openAnother(tx, { ...which, summary: '' });
}

export async function rewordCase({ db }: Tx, id: number, summary: string): Promise<void> {
  await db.updateTable('cases').set({ summary }).where('id', '=', id).execute();
}

type Which = Partial<Omit<NewCase, 'summary'>>;

const selectOpen = ({ db }: Context, which: Which) =>
  db
    .selectFrom('cases')
    .select(['id', 'summary'])
    .where(eb => eb.and(which))
    .where('resolvedAt', 'is', null);

export const findOpenCase = (ctx: Context, which: Which) =>
  selectOpen(ctx, which).executeTakeFirst();

const BETWEEN_NOTES = ' | ';

const holdsNote = (summary: string, note: string) =>
  (BETWEEN_NOTES + summary + BETWEEN_NOTES).includes(BETWEEN_NOTES + note + BETWEEN_NOTES);

/** Adds a note to a case's summary, unless it is there already. */
export async function addToCase(
  { db }: Context,
  { id, summary }: { id: number; summary: string },
  note: string,
  changes: Partial<Pick<NewCase, 'kind' | 'userId'>>,
): Promise<void> {
  await db
    .updateTable('cases')
    .set({
      ...changes,
      summary: holdsNote(summary, note) ? summary : summary + BETWEEN_NOTES + note,
    })
    .where('id', '=', id)
    .execute();
}

/** Whether this is in one of the person's cases about the order, open or not. */
export async function hasReported({ db }: Context, { orderId, userId, summary }: NewCase) {
  const cases = await db
    .selectFrom('cases')
    .select('summary')
    .where(eb => eb.and({ orderId, userId }))
    .execute();
  return cases.some(earlier => holdsNote(earlier.summary, summary));
}

/** For a kind of which a person has one open case at a time. */
export async function openCaseUnlessOneWaits(ctx: Context, details: NewCase & { userId: string }) {
  if (!(await findOpenCase(ctx, { kind: details.kind, userId: details.userId }))) {
    await openCase(ctx, details);
  }
}

export const readCase = async ({ db }: Context, id: number) =>
  found(await db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst(), 'case');
