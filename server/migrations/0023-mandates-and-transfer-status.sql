alter table payout_accounts add column masked_reference text;

-- A merchant's consent to debits of one account. The row outlives the account, as proof.
create table debit_mandates (
  id uuid primary key default gen_random_uuid(),
  merchant_id uuid not null references merchants,
  account_id uuid not null,
  kind text not null check (kind in ('once', 'automatic')),
  agreed_by uuid not null references users,
  agreed_at timestamptz not null,
  words text not null,
  ended_at timestamptz
);
create unique index one_automatic_mandate on debit_mandates (merchant_id)
  where kind = 'automatic' and ended_at is null;

alter table bank_transfers
  add column masked_reference text,
  add column mandate_id uuid references debit_mandates,
  add column sent_at timestamptz,
  add column was_cancelled boolean not null default false,
  add column shortfall_minor bigint not null default 0;
