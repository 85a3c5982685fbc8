create table users (
  id uuid primary key default gen_random_uuid(),
  auth_subject uuid not null default gen_random_uuid(),
  email text unique,
  role text check (role in ('consumer', 'merchant')),
  display_name text not null default '',
  phone text,
  notifications_enabled boolean not null default true,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check ((email is null) = (deleted_at is not null))
);

create table sign_in_codes (
  email_hash bytea primary key,
  code_hash bytea not null,
  tries smallint not null,
  expires_at timestamptz not null
);
create index on sign_in_codes (expires_at);

-- One device's stay, from entering a code to signing out. Ending it ends all of its tokens.
create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins (expires_at);

create table session_tokens (
  hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on session_tokens (sign_in_id);
create index on session_tokens (expires_at);

create table refresh_tokens (
  hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  expires_at timestamptz not null,
  replaced_at timestamptz
);
create index on refresh_tokens (sign_in_id);
create index on refresh_tokens (expires_at);

create table rate_counts (
  key_hash bytea primary key,
  count integer not null,
  expires_at timestamptz not null
);
create index on rate_counts (expires_at);
