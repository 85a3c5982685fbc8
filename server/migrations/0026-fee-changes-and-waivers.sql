alter table fee_schedules
  add column warned_of date,
  add column waived_until date;
update fee_schedules set warned_of = next_date where warn_at is null and charge_at is not null;

-- What a fee costs if it falls due after `starts_at`. The server adds the first row as it starts.
create table fee_rates (
  starts_at timestamptz primary key,
  amount_minor bigint not null check (amount_minor > 0)
);

-- One row: what holds for every merchant.
create table fee_terms (
  only_row boolean primary key default true check (only_row),
  waived_until date
);
insert into fee_terms default values;
