-- The payer has cancelled it or its time has run out, and the gateway has yet to end it.
alter table top_ups add column given_up boolean not null default false;
-- When the gateway last answered a question about it.
alter table top_ups add column answered_at timestamptz;
-- That answer was that it is paid, or being processed.
alter table top_ups add column with_provider boolean not null default false;
update top_ups set with_provider = true where status = 'pending' and check_at is null;

-- A webhook that beat its top-up's record used to be refused, and so was sent again.
update payment_events set check_at = null
where check_at is not null and intent_id in (select gateway_intent_id from top_ups);

-- What the server's gateway can do, for the operator's commands, which do not load it.
create table gateway_abilities (
  only_row boolean primary key default true check (only_row),
  can_refund boolean not null default false
);
insert into gateway_abilities default values;

-- A consumer's request for their unspent balance. It waits for as long as it has an open case.
create table balance_requests (
  id bigint primary key generated always as identity,
  user_id uuid not null references users,
  withdrawn boolean not null default false,
  -- The bank transfers that took what no card could.
  payout_ids uuid[] not null default '{}',
  requested_at timestamptz not null
);
create index on balance_requests (user_id, id);

-- Money that we send back to a card. A row commits before the gateway is asked.
create table card_refunds (
  id uuid primary key,
  top_up_id uuid not null references top_ups,
  -- Null for a charge that credited nothing, and so is not in the ledger.
  request_id bigint references balance_requests,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  status text not null check (status in ('sending', 'with_operator', 'sent', 'refused')),
  attempts integer not null default 0,
  send_at timestamptz,
  created_at timestamptz not null,
  ended_at timestamptz,
  check ((status = 'sending') = (send_at is not null)),
  check ((status in ('sent', 'refused')) = (ended_at is not null)),
  check (status <> 'refused' or request_id is not null)
);
create unique index one_refund_per_stranded_charge on card_refunds (top_up_id) where request_id is null;
create index on card_refunds (top_up_id);
create index on card_refunds (request_id) where request_id is not null;
create index card_refunds_to_send on card_refunds (send_at) where send_at is not null;

-- A charge that the operator has refunded, or has been asked to, must not be refunded again.
insert into card_refunds (id, top_up_id, amount_minor, currency, status, created_at, ended_at)
select distinct on (top_ups.id) gen_random_uuid(), top_ups.id,
  coalesce(charge.amount_minor, top_ups.amount_minor),
  coalesce(charge.currency, (select currency from deployment)),
  case when resolved_at is null then 'with_operator' else 'sent' end, opened_at, resolved_at
from cases
join top_ups on top_ups.id = top_up_id and top_ups.status = 'failed'
left join lateral (
  select amount_minor, currency from payment_events
  where intent_id = gateway_intent_id and status = 'succeeded' and amount_minor > 0
  order by seq limit 1
) charge on true
where kind = 'stranded_payment'
  or (kind = 'missing_webhook' and resolution like 'Refunded at the gateway:%')
order by top_ups.id, resolved_at nulls last;

-- What the provider has taken back from a payment. Rows change under their wallet's lock.
create table card_reversals (
  top_up_id uuid primary key references top_ups,
  seq bigint generated always as identity,
  wallet_id uuid not null references wallets,
  -- The highest total that a webhook has given, or all of it if the operator says so. It includes
  -- our own refunds.
  reported_minor bigint not null default 0,
  -- The total of the parts that the operator has given. It does not.
  recorded_minor bigint not null default 0,
  -- The total that the ledger has booked, and the part of it that was won back.
  booked_minor bigint not null default 0,
  won_minor bigint not null default 0,
  -- What the platform bears of it now, and the part of that which it still claims.
  lost_minor bigint not null default 0,
  owed_minor bigint not null default 0,
  check (won_minor >= 0 and owed_minor between 0 and lost_minor and lost_minor <= booked_minor - won_minor)
);
create index shortfalls on card_reversals (wallet_id) where owed_minor > 0;

insert into card_reversals (top_up_id, wallet_id, recorded_minor, booked_minor, lost_minor)
select id, wallet_id, booked, booked, lost
from top_ups join (
  select split_part(transfer, ':', 2)::uuid as id,
    sum(amount_minor) filter (where account = 'card_clearing') as booked,
    coalesce(-sum(amount_minor) filter (where account = 'losses'), 0) as lost
  from ledger_entries where transfer like 'topup:%:chargeback:%' group by 1
) chargebacks using (id);
