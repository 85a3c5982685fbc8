-- Why a merchant has no account, where they did not remove it. Linking another removes the row.
create table unlinked_accounts (
  merchant_id uuid primary key references merchants,
  cause text not null check (cause in ('payout_returned', 'debit_returned', 'details_invalid')),
  masked_reference text,
  ended_auto_debit boolean not null,
  unlinked_at timestamptz not null
);
