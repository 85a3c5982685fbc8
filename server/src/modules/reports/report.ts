/** A stall has one open case for all its reports. Its merchant is told of neither. */
import { MAX_REPORTS_A_DAY, REPORT_REASONS, type ReportReason } from '@vendor-wallet/contract';
import { DAY_MS, earlier } from '../../platform/clock.ts';
import { transact, type Context, type Tx } from '../../platform/context.ts';
import { found, invalidField, Refusal } from '../../platform/refusal.ts';
import { lockOpenCase, rewordCase } from '../cases/index.ts';
import { countAttempt, lockAccount, type RateLimit } from '../identity/index.ts';
import { lockMerchant, type MerchantRow } from '../merchants/index.ts';

export interface NewReport {
  reporterId: string;
  merchantId: string;
  reason: ReportReason;
  note: string | null;
  photoId: string | null;
  photoUrl: string | null;
}

const perPerson = ({ settings }: Context): RateLimit => ({
  name: 'stall-reports',
  max: MAX_REPORTS_A_DAY,
  windowMs: DAY_MS,
  refusal: () =>
    new Refusal(
      'limit_reached',
      `You can send ${MAX_REPORTS_A_DAY} reports a day. If this one cannot wait, write to ${settings.supportEmail}.`,
    ),
});

/** A retry may come just after the operator has resolved the case. */
async function isRepeat({ db, clock }: Tx, { photoUrl, ...report }: NewReport): Promise<boolean> {
  const same = db
    .selectFrom('stallReports')
    .innerJoin('cases', 'cases.id', 'caseId')
    .select('caseId')
    .where(eb => eb.and(report))
    .where(eb => eb('resolvedAt', 'is', null).or('reportedAt', '>', earlier(clock.now(), DAY_MS)));
  return (await same.executeTakeFirst()) !== undefined;
}

/** A photo that has gone since the customer saw it can still be reported. Another stall's cannot. */
async function dishPictured({ db }: Tx, merchantId: string, photoId: string) {
  const photo = await db
    .selectFrom('photos')
    .leftJoin('menuItems as dish', join =>
      join
        .onRef('dish.photoId', '=', 'photos.id')
        .on('dish.merchantId', '=', merchantId)
        .on('dish.deletedAt', 'is', null),
    )
    .select(['photos.merchantId', 'dish.name'])
    .where('photos.id', '=', photoId)
    .executeTakeFirst();
  if (photo && photo.merchantId !== merchantId) {
    throw invalidField('photoUrl', 'This photo belongs to another stall.');
  }
  return photo?.name;
}

/** It quotes no customer, so deleting one's account need not rewrite it. */
async function summaryOf({ db }: Tx, { name }: MerchantRow, caseId: number): Promise<string> {
  const tallies = await db
    .selectFrom('stallReports')
    .select(({ fn }) => ['reason', fn.countAll<number>().as('count')])
    .where('caseId', '=', caseId)
    .groupBy('reason')
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
  const reasons = tallies.map(({ reason, count }) => `${REPORT_REASONS[reason]} (${count})`);
  return `Reports of “${name}”: ${reasons.join(', ')}.`;
}

export const reportMerchant = (ctx: Context, report: NewReport): Promise<void> =>
  transact(ctx, async tx => {
    const { reporterId, merchantId, photoId } = report;
    await lockAccount(tx, reporterId);
    const merchant = found(await lockMerchant(tx, { id: merchantId }), 'vendor');
    if (await isRepeat(tx, report)) {
      return;
    }
    const dishName = photoId && (await dishPictured(tx, merchantId, photoId));
    await countAttempt(tx, [perPerson(tx), reporterId]);
    const caseId = await lockOpenCase(tx, { kind: 'stall_report', userId: merchant.userId });
    await tx.db
      .insertInto('stallReports')
      .values({ ...report, caseId, dishName, reportedAt: tx.clock.now() })
      .execute();
    await rewordCase(tx, caseId, await summaryOf(tx, merchant, caseId));
  });
