-- One row: how a restored copy knows that it is one, and that bank files may be newer than its books.
create table restore_watch (
  only_row boolean primary key default true check (only_row),
  fingerprint text,
  restored_at_seq bigint,
  last_restored_at_seq bigint not null default 0
);
insert into restore_watch default values;

-- It was made after the backup, and is known only from a bank file.
alter table bank_transfers add column is_recovered boolean not null default false;

-- Such a transfer of someone who joined after the backup, and so has no wallet here.
create table ownerless_transfers (
  id uuid primary key,
  kind text not null check (kind in ('debit', 'payout')),
  amount_minor bigint not null check (amount_minor > 0),
  returned_at timestamptz
);
