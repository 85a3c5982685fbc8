create table merchants (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  wallet_id uuid not null unique references wallets,
  name text not null,
  description text not null default '',
  cuisine_tags text[] not null default '{}',
  photo_id uuid,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  address_text text not null,
  hours jsonb not null default '{}',
  time_zone text not null,
  is_open boolean not null default false,
  -- Orders in a row that expired unanswered.
  missed_orders integer not null default 0,
  fee_status text not null default 'active' check (fee_status in ('active', 'arrears', 'suspended')),
  auto_debit boolean not null default false,
  payout_account_id uuid,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (deleted_at is null or not is_open)
);

create table menu_items (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  merchant_id uuid not null references merchants,
  name text not null,
  description text not null default '',
  price_minor bigint not null check (price_minor > 0),
  photo_id uuid,
  available boolean not null default true,
  deleted_at timestamptz
);
create index menus on menu_items (merchant_id, seq) where deleted_at is null;
