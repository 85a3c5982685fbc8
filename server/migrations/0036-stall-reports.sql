-- What customers have reported of a stall. All that come while its case is open share that case.
create table stall_reports (
  id bigint primary key generated always as identity,
  case_id bigint not null references cases,
  merchant_id uuid not null references merchants,
  -- Null, as is the note, once the reporter's account is deleted.
  reporter_id uuid references users,
  reason text not null,
  note text,
  -- No foreign key: the merchant may take the photo down.
  photo_id uuid,
  photo_url text,
  dish_name text,
  reported_at timestamptz not null,
  check ((photo_id is null) = (photo_url is null))
);
create index on stall_reports (case_id, id);
create index on stall_reports (merchant_id);
create index on stall_reports (reporter_id);

-- Deleting an account erases its removed dishes too, which the index of menus leaves out.
create index on menu_items (merchant_id);

-- Release 0.1.0 kept a deleted stall's profile and menu, and its reasons for rejecting orders.
delete from listings using merchants where merchants.id = merchant_id and deleted_at is not null;
delete from menu_items using merchants
where merchants.id = merchant_id and merchants.deleted_at is not null;
update merchants
set description = '', cuisine_tags = '{}', hours = '{}', photo_id = null, address_text = '', lat = 0, lng = 0
where deleted_at is not null;
update orders set reason = null
from merchants
where user_id = merchant_user_id and deleted_at is not null and accepted_at is null and reason is not null;
