-- Every change made from the command line: who, what and why.
create table operator_actions (
  id bigint primary key generated always as identity,
  operator text not null,
  command text not null,
  subject text not null,
  summary text not null,
  reason text not null,
  case_id bigint references cases,
  -- Set where only the words of a command tell a repeat from a second change.
  repeat_hash bytea unique,
  done_at timestamptz not null
);

create trigger actions_are_append_only before update or delete or truncate on operator_actions
  for each statement execute function refuse_change();

-- One file for the bank.
create table bank_batches (
  id integer primary key,
  exported_at timestamptz not null,
  confirmed_at timestamptz
);
create unique index one_unconfirmed_batch on bank_batches ((true)) where confirmed_at is null;

create table bank_batch_lines (
  transfer_id uuid primary key references bank_transfers,
  batch_id integer not null references bank_batches,
  -- Kept until the bank has the batch, so that a lost file can be written again.
  sealed_account bytea
);
create index on bank_batch_lines (batch_id);
