-- The part of a refund that the platform bore. The ledger has it under `losses`, with no wallet, so
-- finding it there would take one more index for every order to write.
create table covered_refunds (
  transfer text collate "C" primary key,
  merchant_id uuid not null,
  order_id uuid not null,
  amount_minor bigint not null check (amount_minor > 0),
  created_at timestamptz not null
);
create index on covered_refunds (merchant_id, created_at);

insert into covered_refunds (transfer, merchant_id, order_id, amount_minor, created_at)
select transfer, merchant_id, order_id, -amount_minor, created_at
from ledger_entries join orders on orders.id = order_id
where account = 'losses' and transfer like 'order:%:refund:%';

-- When each statement was last asked for by mail.
create table statement_requests (
  merchant_id uuid not null references merchants,
  month text not null,
  requested_at timestamptz not null,
  primary key (merchant_id, month)
);
