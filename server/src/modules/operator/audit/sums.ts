/** Checks that figures agree with the rows that they sum up. */
import { UNFINISHED_STATUSES, UNPAID_FEES_TO_SUSPEND } from '@vendor-wallet/contract';
import { sql } from 'kysely';
import type { Check } from './check.ts';

export const SUM_CHECKS: Check[] = [
  {
    name: 'zero sum',
    faults: sql`
      select transfer, 'Its entries do not sum to zero.', 0, sum(amount_minor)
      from ledger_entries group by transfer having sum(amount_minor) <> 0`,
  },
  {
    name: 'balances',
    faults: sql`
      select 'wallet:' || id, 'The balance is not the sum of its entries.',
        coalesce(entered, 0), balance_minor
      from wallets full join (
        select wallet_id as id, sum(amount_minor) as entered
        from ledger_entries where wallet_id is not null group by wallet_id
      ) sums using (id)
      where balance_minor is distinct from coalesce(entered, 0)`,
  },
  {
    name: 'running balances',
    faults: sql`
      select distinct on (wallet_id) 'wallet:' || wallet_id,
        'Its history stops adding up at ' || transfer || '.', running, balance_after_minor
      from (
        select wallet_id, seq, transfer, balance_after_minor,
          sum(amount_minor) over (partition by wallet_id order by seq) as running
        from ledger_entries where wallet_id is not null
      ) history
      where running <> balance_after_minor or running < 0
      order by wallet_id, seq`,
  },
  {
    name: 'held money',
    faults: sql`
      select 'held_orders', 'Held money is not what is left of unfinished orders.', ordered, held
      from (
        select coalesce(sum(total_minor - refunded_minor), 0) as ordered
        from orders where status = any(${UNFINISHED_STATUSES})
      ) unfinished, (
        select coalesce(sum(amount_minor), 0) as held
        from ledger_entries where account = 'held_orders'
      ) entered
      where ordered <> held`,
  },
  {
    name: 'order histories',
    faults: sql`
      select 'order:' || id, 'Its history does not add up to its version and its refunds.',
        refunded_minor, coalesce(refunded, 0)
      from orders full join (
        select order_id as id, count(*) as changes,
          sum(amount_minor) filter (where kind <> 'collected') as refunded
        from order_changes group by order_id
      ) histories using (id)
      where (version, refunded_minor) is distinct from (1 + coalesce(changes, 0), coalesce(refunded, 0))`,
  },
  {
    name: 'debited fees',
    faults: sql`
      select 'debit:' || id, 'It is not the total of the fees that it paid.', paid, amount_minor
      from (
        select * from bank_transfers
        where kind = 'debit' and returned_at is null and not is_recovered
      ) debits
      full join (
        select debit_id as id, sum(amount_minor) as paid
        from daily_fees where debit_id is not null group by debit_id
      ) fees using (id)
      where paid is distinct from amount_minor`,
  },
  {
    name: 'fee statuses',
    faults: sql`
      select 'merchant:' || id,
        format('It is %s, with unpaid fees: %s.', fee_status, coalesce(unpaid, 0)), null, null
      from merchants left join (
        select merchant_id as id, count(*) as unpaid
        from daily_fees where status = 'unpaid' group by merchant_id
      ) debts using (id)
      where (fee_status = 'active') <> (unpaid is null)
        or (unpaid >= ${UNPAID_FEES_TO_SUSPEND} and fee_status <> 'suspended')`,
  },
];
