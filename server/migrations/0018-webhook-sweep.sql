-- The webhooks that may be repeats, and so may be removed once they are old.
create index payment_events_to_sweep on payment_events (received_at)
  where outcome not in ('credited', 'declined');
