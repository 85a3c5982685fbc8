/** Checks all that moves between a card and a wallet. Its transfers are named `topup:<id>…`. */
import { sql } from 'kysely';
import { transfersMatch, type Check } from './check.ts';

const STEP = sql`split_part(transfer, ':', 3)`;
const IS_REVERSAL = sql`${STEP} in ('chargeback', 'recovery', 'won')`;
const IS_CARD_REFUND = sql`${STEP} = 'refund'`;

export const CARD_CHECKS: Check[] = [
  {
    name: 'top-ups',
    faults: transfersMatch(
      sql`transfer like 'topup:%' and not ${IS_REVERSAL} and not ${IS_CARD_REFUND}`,
      sql`
        select 'topup:' || id, 'topup', amount_minor, 'card_clearing', wallet_id::text
        from top_ups where status = 'succeeded'`,
    ),
  },
  {
    name: 'chargebacks',
    faults: sql`
      with entered as (
        select split_part(transfer, ':', 2) as id, min(top_ups.amount_minor) as credited,
          sum(amount) filter (where account = 'card_clearing' and step = 'chargeback') as booked,
          -sum(amount) filter (where account = 'card_clearing' and step = 'won') as won,
          -sum(amount) filter (where account = 'losses') as lost,
          bool_or(type <> 'refund' or case
            when account = 'card_clearing' then step = case when amount > 0 then 'chargeback' else 'won' end
            when account = 'losses' then (amount < 0) = (step = 'chargeback')
            else entries.wallet_id = top_ups.wallet_id and (amount > 0) = (step = 'won')
          end is not true) as misplaced
        from ledger_entries entries
        left join top_ups on top_ups.id::text = split_part(transfer, ':', 2) and status = 'succeeded',
        lateral (select entries.amount_minor, ${STEP}) entry (amount, step)
        where transfer like 'topup:%' and ${IS_REVERSAL}
        group by 1
      )
      select 'topup:' || coalesce(id, top_up_id::text),
        'Its reversals differ from its record, exceed what it credited, or used the wrong account.',
        booked_minor - won_minor, booked - coalesce(won, 0)
      from entered full join (
        select * from card_reversals where booked_minor > 0
      ) records on top_up_id::text = id
      where misplaced or booked - coalesce(won, 0) > coalesce(credited, 0)
        or (booked_minor, won_minor, lost_minor)
          is distinct from (booked, coalesce(won, 0), coalesce(lost, 0))`,
  },
  {
    name: 'reported reversals',
    faults: sql`
      select 'topup:' || id, 'More was taken back from it than is booked.', due, booked_minor
      from card_reversals join top_ups on id = top_up_id and status = 'succeeded',
      lateral (
        select coalesce(sum(amount_minor), 0) from card_refunds
        where card_refunds.top_up_id = top_ups.id and card_refunds.status <> 'refused'
      ) ours (refunded),
      lateral (
        select least(greatest(reported_minor - refunded, recorded_minor), amount_minor + won_minor)
      ) totals (due)
      where due > booked_minor`,
  },
  {
    name: 'card refunds',
    faults: transfersMatch(
      sql`transfer like 'topup:%' and ${IS_CARD_REFUND}`,
      sql`
        with refunds as (
          select concat_ws(':', 'topup', top_up_id, 'refund', refund.id) as name,
            refund.amount_minor, refund.status, wallet_id::text as wallet
          from card_refunds refund
          join top_ups on top_ups.id = top_up_id and top_ups.status = 'succeeded'
          where request_id is not null
        )
        select name, 'refund', amount_minor, wallet, 'card_clearing' from refunds
        union all
        select name || ':refused', 'refund', amount_minor, 'card_clearing', wallet
        from refunds where status = 'refused'`,
    ),
  },
  {
    name: 'stranded charges',
    faults: sql`
      select 'topup:' || id, 'Its card was charged, and neither a refund nor a case sees to that.',
        null, null
      from top_ups
      where status = 'failed'
        and gateway_intent_id in (
          select intent_id from payment_events
          where status = 'succeeded' and outcome in ('success_after_failure', 'mismatch')
        )
        and not exists (
          select from card_refunds refund
          where top_up_id = top_ups.id and refund.status in ('sending', 'sent')
        )
        and not exists (
          select from cases
          where top_up_id = top_ups.id and kind = 'stranded_payment' and resolved_at is null
        )`,
  },
];
