-- Every request to refund an order, so that one sent again is known. The order shows its latest.
create table order_refund_requests (
  order_id uuid not null references orders,
  -- The order's version once this was asked.
  version integer not null,
  user_id uuid not null,
  idempotency_key text collate "C",
  request_hash bytea not null,
  declined boolean not null default false,
  primary key (order_id, version),
  unique (user_id, idempotency_key)
);

create index orders_awaiting_refund on orders (seq) where refund_request ->> 'status' = 'waiting';
