/** Checks that each record has exactly its entries, and that no entry lacks a record. */
import { sql, type RawBuilder } from 'kysely';
import type { Check } from './check.ts';

const IS_CHARGEBACK = sql`transfer like 'topup:%:chargeback:%'`;
const IS_LATE_REFUND = sql`transfer like 'order:%:refund:%'`;
const REFUNDED = sql`('rejected', 'cancelled', 'expired')`;

/** Compares the entries in `scope` with `due`: rows of name, type, amount, source and destination. */
const transfersMatch = (scope: RawBuilder<unknown>, due: RawBuilder<unknown>) => sql`
  select coalesce(due.transfer, made.transfer),
    case
      when made.transfer is null then 'Its entries are missing.'
      when due.transfer is null then 'No record calls for these entries.'
      else 'Its entries have the wrong amount, type or account.'
    end,
    due.amount, made.amount
  from (${due}) due (transfer, type, amount, source, destination)
  full join (
    select transfer, count(*) = 2 and min(type) = max(type) as paired,
      min(type)::text as type, max(amount_minor) as amount,
      min(coalesce(wallet_id::text, account::text)) filter (where amount_minor < 0) as source,
      min(coalesce(wallet_id::text, account::text)) filter (where amount_minor > 0) as destination
    from ledger_entries where ${scope} group by transfer
  ) made on made.transfer = due.transfer
  where (true, due.type, due.amount, due.source, due.destination)
    is distinct from (made.paired, made.type, made.amount, made.source, made.destination)`;

export const RECORD_CHECKS: Check[] = [
  {
    name: 'top-ups',
    faults: transfersMatch(
      sql`transfer like 'topup:%' and not ${IS_CHARGEBACK}`,
      sql`
        select 'topup:' || id, 'topup', amount_minor, 'card_clearing', wallet_id::text
        from top_ups where status = 'succeeded'`,
    ),
  },
  {
    name: 'chargebacks',
    faults: sql`
      select 'topup:' || split_part(transfer, ':', 2),
        'Its chargebacks exceed what it credited, or took from the wrong account.',
        min(top_ups.amount_minor), sum(greatest(entries.amount_minor, 0))
      from ledger_entries entries
      left join top_ups on top_ups.id::text = split_part(transfer, ':', 2) and status = 'succeeded'
      where ${IS_CHARGEBACK}
      group by 1
      having sum(greatest(entries.amount_minor, 0)) > coalesce(min(top_ups.amount_minor), 0)
        or bool_or(type <> 'refund' or case
          when entries.amount_minor > 0 then account = 'card_clearing'
          else account = 'losses' or entries.wallet_id = top_ups.wallet_id
        end is not true)`,
  },
  {
    name: 'orders',
    faults: transfersMatch(
      sql`transfer like 'order:%' and not ${IS_LATE_REFUND}`,
      sql`
        select 'order:' || id || ':hold', 'purchase', total_minor, consumer_wallet_id::text, 'held_orders'
        from orders
        union all
        select 'order:' || id || ':settle', 'sale', total_minor, 'held_orders', merchant_wallet_id::text
        from orders where status = 'collected'
        union all
        select 'order:' || id || ':settle', 'refund', total_minor, 'held_orders', consumer_wallet_id::text
        from orders where status in ${REFUNDED}`,
    ),
  },
  {
    name: 'refunds',
    faults: sql`
      with late as (
        select split_part(transfer, ':', 2) as id, sum(greatest(amount_minor, 0)) as refunded,
          bool_or(type <> 'refund' or case
            when amount_minor > 0 then wallet_id = consumer_wallet_id
            else account = 'losses' or wallet_id = merchant_wallet_id
          end is not true) as misplaced
        from ledger_entries
        left join orders on orders.id::text = split_part(transfer, ':', 2) and status = 'collected'
        where ${IS_LATE_REFUND}
        group by 1
      )
      select 'order:' || coalesce(orders.id::text, late.id),
        'Its refunds differ from its record, or used the wrong account.', refunded_minor, entered
      from orders full join late on late.id = orders.id::text,
        lateral (
          select case when status in ${REFUNDED} then total_minor else coalesce(refunded, 0) end
        ) refunds (entered)
      where misplaced or refunded_minor is distinct from entered`,
  },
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
          select kind || ':' || id as name, amount_minor, returned_at,
            case kind when 'debit' then 'topup' else 'payout' end as type,
            case kind when 'debit' then 'bank' else wallet_id::text end as source,
            case kind when 'debit' then wallet_id::text else 'bank' end as destination
          from bank_transfers
        )
        select name, type, amount_minor, source, destination from moves
        union all
        select name || ':returned', 'refund', amount_minor, destination, source
        from moves where returned_at is not null`,
    ),
  },
  {
    name: 'other entries',
    faults: sql`
      select transfer, 'No record calls for these entries.', null, max(amount_minor)
      from ledger_entries where transfer !~ '^(topup|order|fee|payout|debit):' group by transfer`,
  },
];
