-- A merchant's one linked account. Linking another replaces the row, under a new id.
create table payout_accounts (
  id uuid primary key default gen_random_uuid(),
  merchant_id uuid not null unique references merchants,
  sealed bytea not null,
  linked_at timestamptz not null
);

-- What the operator asks the bank to do: collect a debit or send a payout.
create table bank_transfers (
  id uuid primary key,
  seq bigint generated always as identity,
  kind text not null check (kind in ('debit', 'payout')),
  wallet_id uuid not null references wallets,
  amount_minor bigint not null check (amount_minor > 0),
  account_id uuid,
  -- Its own copy, so that relinking or deletion neither strands nor redirects it.
  sealed_account bytea,
  idempotency_key text collate "C",
  external_ref text,
  created_at timestamptz not null,
  settled_at timestamptz,
  returned_at timestamptz,
  constraint account_is_kept_only_while_needed check (
    (sealed_account is not null) = (settled_at is null and returned_at is null)
  )
);
create unique index one_bank_transfer_per_key on bank_transfers (wallet_id, kind, idempotency_key)
  where idempotency_key is not null;
create index bank_transfer_history on bank_transfers (wallet_id, kind, seq);
create index bank_transfers_to_settle on bank_transfers (seq) where sealed_account is not null;

create table debit_blocks (
  merchant_id uuid primary key references merchants,
  external_ref text not null
);

-- Every row changes twice a day, so it is kept narrow and apart from `merchants` and its indexes.
create table fee_schedules (
  merchant_id uuid primary key references merchants,
  next_date date not null,
  charge_at timestamptz,
  warn_at timestamptz
);
create index fees_to_charge on fee_schedules (charge_at) where charge_at is not null;
create index fees_to_warn_of on fee_schedules (warn_at) where warn_at is not null;

-- No foreign key: a fee is inserted under its merchant's lock, and a merchant is never removed.
create table daily_fees (
  id uuid not null default gen_random_uuid(),
  merchant_id uuid not null,
  date date not null,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('charged', 'unpaid', 'written_off')),
  paid_late boolean not null default false,
  debit_id uuid,
  reversals smallint not null default 0,
  write_off_ref text,
  constraint one_fee_per_merchant_and_date primary key (merchant_id, date),
  constraint write_off_is_on_record check ((status = 'written_off') = (write_off_ref is not null))
);
create index unpaid_fees on daily_fees (merchant_id, date) where status = 'unpaid';

-- Mail waiting to go. A row commits with the change that it tells of, and is removed once sent.
create table fee_notices (
  id bigint primary key generated always as identity,
  merchant_id uuid not null references merchants,
  kind text not null check (kind in ('uncovered', 'arrears', 'suspended', 'active')),
  owed_minor bigint not null,
  unpaid_count integer not null,
  attempts integer not null default 0,
  send_at timestamptz not null,
  expires_at timestamptz not null
);
create index on fee_notices (send_at);
create index on fee_notices (merchant_id, id);
