-- An order keeps its own pickup place. The pin of an earlier order is known only while its merchant
-- still has the same address, and matters only while it is unfinished.
alter table orders
  add column pickup_lat double precision,
  add column pickup_lng double precision,
  add column no_show_at timestamptz,
  add column refund_request json;

update orders set pickup_lat = lat, pickup_lng = lng
from merchants
where merchants.id = merchant_id and address_text = pickup_address and ended_at is null;

alter table merchants
  add column open_until timestamptz,
  add column paused_until timestamptz,
  add column prep_minutes smallint;
