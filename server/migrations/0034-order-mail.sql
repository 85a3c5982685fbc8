-- Urgent mail has a line of its own, so that it never waits behind a night's fee notices.
alter table notices add column urgent boolean not null default false;
create index urgent_notices_to_send on notices (send_at) where urgent;

-- The highest version of an order that one side has fetched, or that its consumer was mailed.
create table order_versions_told (
  order_id uuid not null,
  told_by text not null,
  version integer not null,
  expires_at timestamptz not null,
  primary key (order_id, told_by)
);
create index order_versions_to_sweep on order_versions_told (expires_at);

-- A merchant's orders up to this time belong to a mail that is queued or sent.
create table new_order_mails (
  merchant_user_id uuid primary key,
  placed_through timestamptz not null,
  expires_at timestamptz not null
);

-- Placing writes nothing to this, and of an order's three usual moves only one does.
create index changes_to_mail on order_changes (made_at) where kind not in ('accepted', 'collected');

-- One row: what happened up to this time has been looked at. It starts after all that there is.
create table order_mail_progress (done_through timestamptz not null);
insert into order_mail_progress select greatest(
  'epoch',
  (select max(placed_at) from orders where status = 'placed'),
  (select max(made_at) from order_changes where kind not in ('accepted', 'collected'))
);
