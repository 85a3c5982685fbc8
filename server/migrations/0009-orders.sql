create type order_status as enum
  ('placed', 'accepted', 'ready', 'collected', 'rejected', 'cancelled', 'expired');

-- An order is one row, with copies of everything that may change after it. It has no foreign keys:
-- the statement that inserts it locks its merchant and debits its wallet, and neither is ever removed.
create table orders (
  id uuid primary key,
  seq bigint generated always as identity,
  ticket smallint not null,
  idempotency_key text collate "C" not null,
  request_hash bytea not null,
  consumer_id uuid not null,
  consumer_wallet_id uuid not null,
  consumer_name text not null,
  merchant_id uuid not null,
  merchant_user_id uuid not null,
  merchant_wallet_id uuid not null,
  merchant_name text not null,
  pickup_address text not null,
  lines json not null,
  note text,
  total_minor bigint not null,
  refunded_minor bigint not null default 0,
  pickup_code text collate "C" not null,
  wrong_codes smallint not null default 0,
  locked_until timestamptz,
  hand_over_id uuid,
  status order_status not null default 'placed',
  placed_at timestamptz not null,
  accepted_at timestamptz,
  ready_at timestamptz,
  ended_at timestamptz,
  ready_by timestamptz,
  reason text,
  reported_by text[] not null default '{}',
  overdue boolean not null default false,
  constraint order_is_consistent check (
    refunded_minor between 0 and total_minor and (ended_at is null) = (status <= 'ready')
  )
);
create unique index one_order_per_key on orders (consumer_id, idempotency_key);
create unique index unfinished_by_merchant on orders (merchant_user_id, pickup_code) where ended_at is null;
create index unfinished_by_consumer on orders (consumer_id) where ended_at is null;
create index orders_by_consumer on orders (consumer_id, seq);
create index orders_by_merchant on orders (merchant_user_id, seq);
create index orders_to_expire on orders (placed_at) where status = 'placed';
create index orders_to_flag on orders (accepted_at)
  where accepted_at is not null and ended_at is null and not overdue;
