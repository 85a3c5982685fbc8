-- A merchant counts as in touch until this time, which moves on whenever it is heard from. The time
-- has no index and pages keep room, so that those many updates touch no index.
create table presence (
  user_id uuid primary key,
  expires_at timestamptz not null
) with (fillfactor = 70);

-- One row: when a server last said that it was listening. Null until the first one starts.
create table listening (noted_at timestamptz);
insert into listening values (null);
