-- The consumer's latest order when this one was counted against their limits, or 0 if there was
-- none. Of several orders counted at the same moment, the index lets in one. The rest count again.
alter table orders add column previous_seq bigint;
create unique index one_order_per_count on orders (consumer_id, previous_seq)
  where previous_seq is not null;

-- Orders placed before this time do not count towards closing the merchant again.
alter table merchants add column opened_at timestamptz;
