import { REPORT_REASONS } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/** For the operator: the reports of a case or a stall, newest first, as a query to take a part of. */
export const selectReports = (
  { db }: Context,
  which: { caseId: number } | { 'merchants.id': string },
) =>
  db
    .selectFrom('stallReports as report')
    .innerJoin('merchants', 'merchants.id', 'report.merchantId')
    .leftJoin('users', 'users.id', 'reporterId')
    .leftJoin('photos', 'photos.id', 'report.photoId')
    .select(['caseId', 'reportedAt', 'merchants.name as business'])
    .select(sql<string>`${JSON.stringify(REPORT_REASONS)}::json ->> reason`.as('reason'))
    .select(['photoUrl', 'dishName'])
    .select(
      sql<boolean | null>`case when photo_url is not null then photos.id is not null end`.as(
        'stillUp',
      ),
    )
    .select(['email as reporter', 'note'])
    .where(eb => eb.and(which))
    .orderBy('report.id', 'desc');
