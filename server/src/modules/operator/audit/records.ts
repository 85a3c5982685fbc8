/** Checks that each record has exactly its entries, and that no entry lacks a record. */
import { sql } from 'kysely';
import { transfersMatch, type Check } from './check.ts';

export const RECORD_CHECKS: Check[] = [
  {
    name: 'fees',
    // Each returned debit ends one round of a fee: paid, then reversed. Its status tells of the last.
    faults: transfersMatch(
      sql`transfer like 'fee:%'`,
      sql`
        with rounds as (
          select concat_ws(':', 'fee', to_char(date, 'YYYY-MM-DD'), merchant_id, round) as name,
            amount_minor, wallet_id::text as wallet,
            case when round < reversals then 'reversed' else status end as outcome
          from daily_fees join merchants on merchants.id = merchant_id,
            generate_series(0, reversals) round
        )
        select name, 'daily_fee', amount_minor, wallet, 'fee_income'
        from rounds where outcome in ('charged', 'reversed')
        union all
        select name || ':reversed', 'refund', amount_minor, 'fee_income', wallet
        from rounds where outcome = 'reversed'
        union all
        select name || ':written-off', 'refund', amount_minor, 'losses', 'fee_income'
        from rounds where outcome = 'written_off'`,
    ),
  },
  {
    name: 'payouts and debits',
    faults: transfersMatch(
      sql`transfer like 'payout:%' or transfer like 'debit:%'`,
      sql`
        with moves as (
          select kind || ':' || id as name, amount_minor, shortfall_minor, ours, returned_at,
            case kind when 'debit' then 'topup' else 'payout' end as type,
            case kind when 'debit' then 'bank' else ours end as source,
            case kind when 'debit' then ours else 'bank' end as destination
          from (
            select id, kind, amount_minor, returned_at, shortfall_minor, wallet_id::text as ours
            from bank_transfers
            union all
            select id, kind, amount_minor, returned_at, 0, 'losses' from ownerless_transfers
          ) transfers
        )
        select name, type, amount_minor, source, destination from moves
        union all
        select name || ':returned', 'refund', amount_minor, destination, source
        from moves where returned_at is not null
        union all
        select name || ':shortfall', 'refund', shortfall_minor, 'losses', ours
        from moves where shortfall_minor > 0`,
    ),
  },
  {
    name: 'other entries',
    faults: sql`
      select transfer, 'No record calls for these entries.', null, max(amount_minor)
      from ledger_entries where transfer !~ '^(topup|order|fee|payout|debit):' group by transfer`,
  },
];
