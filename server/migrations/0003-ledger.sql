-- Spare room on each page lets a balance change without touching any index.
create table wallets (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  balance_minor bigint not null default 0,
  updated_at timestamptz not null,
  closed_at timestamptz,
  constraint wallet_not_overdrawn check (balance_minor >= 0),
  constraint wallet_takes_no_money_once_closed check (closed_at is null or balance_minor <= 0)
) with (fillfactor = 70);

create type entry_type as enum ('topup', 'purchase', 'sale', 'refund', 'daily_fee', 'payout');

-- The platform's accounts cache no balance, so no row is shared between two people's payments.
create type platform_account as enum ('card_clearing', 'held_orders', 'fee_income', 'bank', 'losses');

create table ledger_entries (
  -- A transfer is named for its occasion, so this key is what lets each occasion pay only once.
  transfer text collate "C" not null,
  leg smallint not null,
  seq bigint generated always as identity,
  id uuid not null,
  wallet_id uuid,
  account platform_account,
  type entry_type not null,
  amount_minor bigint not null,
  -- Read from the wallet's row as it changes, which proves that the wallet exists.
  balance_after_minor bigint,
  order_id uuid,
  external_ref text,
  memo text,
  created_at timestamptz not null,
  constraint transfer_happens_once primary key (transfer, leg),
  constraint entry_moves_money_on_one_account check (
    amount_minor <> 0
    and (wallet_id is null) = (account is not null)
    and (wallet_id is null) = (balance_after_minor is null)
  ),
  constraint order_is_held_once_and_settled_once check (
    account is distinct from 'held_orders'
    or transfer is not distinct from
      'order:' || order_id || case when amount_minor > 0 then ':hold' else ':settle' end
  )
);
create index ledger_history on ledger_entries (wallet_id, seq) where wallet_id is not null;
create index ledger_history_by_type on ledger_entries (wallet_id, type, seq) where wallet_id is not null;

create trigger entries_are_append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_change();

-- All legs of a transfer arrive in one statement, so each statement must balance by itself.
create function refuse_unbalanced_transfers() returns trigger language plpgsql as $$
begin
  if exists (select from added group by transfer having sum(amount_minor) <> 0 or min(leg) <> 0) then
    raise exception 'the entries of a transfer must sum to zero'
      using errcode = 'check_violation', constraint = 'transfer_sums_to_zero';
  end if;
  return null;
end $$;

create trigger transfer_sums_to_zero after insert on ledger_entries
  referencing new table as added
  for each statement execute function refuse_unbalanced_transfers();
