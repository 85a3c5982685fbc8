create table cases (
  id bigint primary key generated always as identity,
  -- What it is about, such as `order:<id>:overdue`. One occasion opens one case.
  occasion text not null unique,
  kind text not null,
  summary text not null,
  user_id uuid references users,
  order_id uuid,
  top_up_id uuid,
  opened_at timestamptz not null,
  resolved_at timestamptz,
  resolution text,
  check ((resolved_at is null) = (resolution is null))
);
create index open_cases on cases (id) where resolved_at is null;
create index on cases (user_id);
create index on cases (order_id);
create index on cases (top_up_id);
