/** Checks all that moves for an order. Its transfers are named `order:<id>…`. */
import { sql } from 'kysely';
import { transfersMatch, type Check } from './check.ts';

const IS_LATE_REFUND = sql`transfer like 'order:%:refund:%'`;
const REFUNDED = sql`('rejected', 'cancelled', 'expired')`;

/** Each order with `removed_minor`, the price of all that was taken off it. */
const ORDERS = sql`(
  select orders.*, coalesce(removed, 0) as removed_minor
  from orders left join (
    select order_id as id, sum(amount_minor) as removed from order_removals group by order_id
  ) removals using (id)
) orders`;

export const ORDER_CHECKS: Check[] = [
  {
    name: 'orders',
    // The removals and the settlement that are due add up to the purchase.
    faults: transfersMatch(
      sql`transfer like 'order:%' and not ${IS_LATE_REFUND}`,
      sql`
        select 'order:' || id || ':hold', 'purchase', total_minor, consumer_wallet_id::text, 'held_orders'
        from orders
        union all
        select 'order:' || id || ':removal:' || removal.version, 'refund', amount_minor,
          'held_orders', consumer_wallet_id::text
        from order_removals removal join orders on id = order_id
        union all
        select 'order:' || id || ':settle', 'sale', total_minor - removed_minor,
          'held_orders', merchant_wallet_id::text
        from ${ORDERS} where status = 'collected'
        union all
        select 'order:' || id || ':settle', 'refund', total_minor - removed_minor,
          'held_orders', consumer_wallet_id::text
        from ${ORDERS} where status in ${REFUNDED}`,
    ),
  },
  {
    name: 'removed items',
    faults: sql`
      with taken as (
        select order_id as id, line ->> 'lineId' as line_id, sum((line ->> 'quantity')::int) as quantity
        from order_removals, json_array_elements(lines) line
        group by 1, 2
      ),
      shown as (
        select id, line ->> 'id' as line_id, removed as quantity,
          (line ->> 'quantity')::int as paid_for, removed * (line ->> 'unitPriceMinor')::bigint as price
        from orders, json_array_elements(lines) line,
          lateral (select (line ->> 'removedQuantity')::int) counted (removed)
        where lines::text like '%removedQuantity%' and removed > 0
      ),
      compared as (
        select id, sum(price) as price,
          bool_or(taken.quantity is distinct from shown.quantity or shown.quantity > paid_for) as differs
        from taken full join shown using (id, line_id)
        group by id
      )
      select 'order:' || id, 'The items taken off it are not those that were refunded.',
        price, removed_minor
      from compared left join ${ORDERS} using (id)
      where differs or price is distinct from removed_minor`,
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
      from ${ORDERS} full join late on late.id = orders.id::text,
        lateral (
          select case
            when status in ${REFUNDED} then total_minor else removed_minor + coalesce(refunded, 0)
          end
        ) refunds (entered)
      where misplaced or refunded_minor is distinct from entered`,
  },
  {
    name: 'covered refunds',
    faults: sql`
      select transfer, 'What its merchant is shown as covered is not what the platform bore.',
        -borne.amount_minor, covered_refunds.amount_minor
      from covered_refunds full join (
        select transfer, amount_minor from ledger_entries where account = 'losses' and ${IS_LATE_REFUND}
      ) borne using (transfer)
      where -borne.amount_minor is distinct from covered_refunds.amount_minor`,
  },
];
