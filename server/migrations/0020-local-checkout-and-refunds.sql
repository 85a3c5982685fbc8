-- The sandbox's card provider. Live mode uses none of these tables.
alter table local_gateway add column checkout boolean not null default false;

alter table local_intents
  add column state text check (state in ('unpaid', 'held', 'paid', 'declined', 'cancelled')),
  -- Until then, the gateway tells nobody that it is paid or declined.
  add column processing_until timestamptz,
  -- Null if it has no checkout page.
  add column return_url text;

update local_intents set state = case
  when held then 'held'
  when amount_minor = (select case minor_digits when 2 then 1313 else 13 * 10 ^ minor_digits end from deployment)
    then 'declined'
  else 'paid'
end;

-- A row is deleted once the wallet has taken it.
create table local_webhooks (
  id text primary key,
  intent_id text not null references local_intents,
  status text not null check (status in ('succeeded', 'failed', 'reversed')),
  amount_minor bigint not null,
  retries integer not null default 0,
  -- Null once it has been given up on.
  retry_at timestamptz
);

insert into local_webhooks
select 'evt_' || id, id, case state when 'paid' then 'succeeded' else 'failed' end, amount_minor, retries, retry_at
from local_intents where not held and retry_at is not null;

alter table local_intents
  alter column state set not null,
  drop column held,
  drop column retries,
  drop column retry_at;

create index local_intents_held on local_intents (id) where state = 'held';
create index local_webhooks_due on local_webhooks (retry_at) where retry_at is not null;
create index local_webhooks_of_intent on local_webhooks (intent_id);

create table local_refunds (
  intent_id text not null references local_intents,
  id text not null,
  amount_minor bigint not null,
  primary key (intent_id, id)
);
