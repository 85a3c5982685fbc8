-- One row: what this database is for.
create table deployment (
  only_row boolean primary key default true check (only_row),
  mode text not null check (mode in ('sandbox', 'live')),
  currency text not null,
  minor_digits smallint not null,
  sandbox_secret text,
  sealed_data_key bytea,
  clock_shift_ms bigint not null default 0,
  has_demo_data boolean not null default false,
  check (mode = 'sandbox' or (clock_shift_ms = 0 and sandbox_secret is null))
);

-- For triggers on tables that are a record: a mistake is mended by a new row.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'integrity_constraint_violation';
end $$;
