alter table merchants
  add column closed_at timestamptz,
  add column version integer not null default 1;

create index merchants_closing on merchants (open_until) where open_until is not null;
