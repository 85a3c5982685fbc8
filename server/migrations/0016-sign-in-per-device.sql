-- Asking again mails the code that is still live, so nobody can void another's. Wrong tries are
-- counted for whoever makes them, in `rate_counts`. A code whose tries were used up stays dead.
delete from sign_in_codes where tries >= 5;
alter table sign_in_codes
  drop column tries,
  add column sealed_code bytea,
  -- The last stranger who had it mailed, and the idempotency key of the last request that did.
  add column stranger_hash bytea,
  add column sent_key_hash bytea;

-- A device on which someone has signed in. It has limits of its own, which no stranger can use up.
create table known_devices (
  device_hash bytea primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on known_devices (user_id);
create index on known_devices (expires_at);

-- The email, code and device that began a sign-in. If the reply is lost, they resume it.
alter table sign_ins
  add column proof_hash bytea,
  add column resumable_until timestamptz;

-- The idempotency key of the request that replaced it.
alter table refresh_tokens add column replaced_key_hash bytea;

create index users_without_role on users (created_at) where role is null and deleted_at is null;

-- Of its idempotency key and text, and so tied to nobody.
alter table feedback add column request_hash bytea unique;
