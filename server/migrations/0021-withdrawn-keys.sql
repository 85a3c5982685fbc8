-- Idempotency keys that their senders have taken back. No request under one takes effect.
create table withdrawn_keys (
  wallet_id uuid not null references wallets,
  path text collate "C" not null,
  key text collate "C" not null,
  expires_at timestamptz not null,
  primary key (wallet_id, path, key)
);
create index on withdrawn_keys (expires_at);

-- A key is withdrawn under its wallet's lock. The one statement that places an order takes that lock
-- on its way, and cannot see what was committed after it began. This can: it runs once that statement
-- has ended, with the lock still held, and a volatile function's query takes a new snapshot.
create function refuse_withdrawn_order_key() returns trigger language plpgsql volatile as $$
begin
  if exists (
    select from withdrawn_keys
    where wallet_id = new.consumer_wallet_id and path = '/orders' and key = new.idempotency_key
  ) then
    raise exception 'the key of this order was withdrawn'
      using errcode = 'check_violation', constraint = 'order_key_is_not_withdrawn';
  end if;
  return null;
end $$;

create trigger order_key_is_not_withdrawn after insert on orders
  for each row execute function refuse_withdrawn_order_key();
