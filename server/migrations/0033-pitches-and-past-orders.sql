-- Places that a merchant has left. Its present one is in `merchants`.
create table pitches (
  merchant_id uuid not null references merchants,
  seq bigint generated always as identity,
  address_text text not null,
  lat double precision not null,
  lng double precision not null,
  left_at timestamptz not null,
  primary key (merchant_id, seq)
);

-- Expired orders up to this one are no longer counted as missed.
create table dismissed_misses (
  merchant_user_id uuid primary key references users,
  through_seq bigint not null
);

-- An order enters these as it ends, so placing one writes to none of them.
create index past_orders_by_name on orders (merchant_user_id, consumer_name, seq)
  where ended_at is not null;
create index past_orders_by_ticket on orders (merchant_user_id, ticket, seq)
  where ended_at is not null;
create index expired_orders on orders (merchant_user_id, seq) include (placed_at)
  where status = 'expired';
