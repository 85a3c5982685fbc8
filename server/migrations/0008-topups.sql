create table top_ups (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  wallet_id uuid not null references wallets,
  user_id uuid not null,
  idempotency_key text not null,
  request_hash bytea not null,
  amount_minor bigint not null check (amount_minor > 0),
  status text not null default 'pending' check (status in ('pending', 'succeeded', 'failed')),
  failure text check (failure in ('declined', 'abandoned', 'mismatch')),
  gateway_intent_id text,
  checkout_url text,
  -- Set while the gateway is being asked for the intent.
  reserved_until timestamptz,
  -- When to ask the gateway what became of it. Null once it has ended or is with the operator.
  check_at timestamptz,
  created_at timestamptz not null,
  ended_at timestamptz,
  constraint one_top_up_per_key unique (wallet_id, idempotency_key),
  -- The ledger takes the transfer `topup:<id>` once, so with this an intent credits once.
  constraint one_top_up_per_intent unique (gateway_intent_id),
  check ((gateway_intent_id is null) = (reserved_until is not null)),
  check (gateway_intent_id is not null or status = 'pending'),
  check ((status = 'pending') = (ended_at is null)),
  check ((status = 'failed') = (failure is not null))
);
create index top_up_history on top_ups (wallet_id, seq);
create index top_ups_by_status on top_ups (wallet_id, status, seq) where status <> 'succeeded';
create index top_ups_to_check on top_ups (check_at) where check_at is not null;
create index top_up_reservations on top_ups (reserved_until) where reserved_until is not null;

create trigger ended_top_ups_are_final before update or delete on top_ups
  for each row when (old.status <> 'pending') execute function refuse_change();

-- Every verified webhook and what came of it. Bodies are not kept: a provider's may name the payer.
create table payment_events (
  seq bigint primary key generated always as identity,
  event_id text,
  intent_id text,
  status text,
  amount_minor bigint,
  currency text,
  outcome text not null,
  received_at timestamptz not null,
  -- For a success with an unknown intent: when to see whether a top-up has claimed it since.
  check_at timestamptz
);
create index on payment_events (intent_id);
create index payment_events_to_check on payment_events (check_at) where check_at is not null;

-- The sandbox's card provider. Live mode uses neither table.
create table local_gateway (
  only_row boolean primary key default true check (only_row),
  hold boolean not null default false
);
insert into local_gateway default values;

create table local_intents (
  id text primary key,
  amount_minor bigint not null,
  held boolean not null,
  retries integer not null default 0,
  -- Null once its webhook has been taken, or given up on.
  retry_at timestamptz
);
create index local_webhooks_due on local_intents (held, retry_at) where retry_at is not null;
