create table daily_fees (
  id uuid not null default gen_random_uuid(),
  merchant_id uuid not null references merchants,
  date date not null,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null check (status in ('charged', 'unpaid')),
  constraint one_fee_per_merchant_and_date primary key (merchant_id, date)
);
