-- Mail waiting to go. A row commits with the change that it tells of, and is removed once sent.
create table notices (
  id bigint primary key generated always as identity,
  user_id uuid not null references users,
  -- A kind and its values, which are worded as the mail is sent.
  content jsonb not null,
  attempts integer not null default 0,
  send_at timestamptz not null,
  expires_at timestamptz not null
);
create index notices_to_send on notices (send_at);
create index notices_by_user on notices (user_id, id);

insert into notices (user_id, content, attempts, send_at, expires_at)
select user_id,
  jsonb_build_object(
    'kind', 'fee_' || kind, 'merchantName', name,
    'owedMinor', owed_minor, 'unpaidCount', unpaid_count
  ),
  attempts, send_at, expires_at
from fee_notices join merchants on merchants.id = merchant_id
order by fee_notices.id;

drop table fee_notices;
