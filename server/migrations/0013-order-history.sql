-- One row for each change to an order after it was placed. Placing is version 1 and has no row.
-- No foreign key: the statement that appends a row also updates its order.
create table order_changes (
  order_id uuid not null,
  version integer not null,
  kind text not null,
  made_by text not null,
  amount_minor bigint,
  made_at timestamptz not null,
  constraint one_change_per_version primary key (order_id, version)
);

create trigger changes_are_append_only before update or delete or truncate on order_changes
  for each statement execute function refuse_change();

-- Earlier orders get their history from their timestamps, ledger entries and cases. Wrong pickup
-- codes left no time behind, so they get no row. `not_before` keeps the steps in their order where
-- two servers' clocks disagreed, and `step` where they happened in the same instant.
insert into order_changes (order_id, version, kind, made_by, amount_minor, made_at)
select order_id,
  1 + row_number() over (partition by order_id order by greatest(made_at, not_before), step, seq),
  kind, made_by, amount_minor, made_at
from (
  select id, 'accepted', 'merchant', null::bigint, accepted_at, null::timestamptz, 1, 0::bigint
  from orders where accepted_at is not null
  union all
  select id, 'ready', 'merchant', null, ready_at, accepted_at, 2, 0
  from orders where ready_at is not null
  union all
  select orders.id, status::text,
    case
      when settlement.external_ref is not null then 'operator'
      when status = 'cancelled' then 'consumer'
      when status = 'expired' then 'clock'
      else 'merchant'
    end,
    total_minor, ended_at, greatest(accepted_at, ready_at), 4, 0
  from orders
  left join ledger_entries settlement on transfer = 'order:' || orders.id || ':settle' and leg = 0
  where ended_at is not null
  union all
  select orders.id, 'refunded', 'operator', amount_minor, created_at,
    greatest(accepted_at, ready_at, ended_at), 6, refund.seq
  from ledger_entries refund join orders on orders.id = order_id
  where transfer like 'order:%:refund:%' and amount_minor > 0
  union all
  select orders.id, 'overdue', 'clock', null, opened_at, accepted_at, 3, cases.id
  from cases join orders on orders.id = order_id where kind = 'order_overdue'
  union all
  select orders.id, 'problem_reported',
    case user_id when consumer_id then 'consumer' else 'merchant' end,
    null, opened_at, accepted_at, 5, cases.id
  from cases join orders on orders.id = order_id where kind = 'order_problem'
  union all
  select orders.id, 'consumer_erased', 'consumer', null, deleted_at, ended_at, 7, 0
  from users join orders on consumer_id = users.id where deleted_at is not null
) past (order_id, kind, made_by, amount_minor, made_at, not_before, step, seq);

alter table orders
  add column version integer not null default 1,
  drop column ready_at,
  drop constraint order_is_consistent,
  add constraint order_is_consistent check (
    refunded_minor between 0 and total_minor
    and (ended_at is null) = (status in ('placed', 'accepted', 'ready'))
  );

update orders set version = latest.version
from (select order_id, max(version) as version from order_changes group by order_id) latest
where id = order_id;
