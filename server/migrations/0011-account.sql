-- Tied to nobody: no account, no address, and a date too coarse to match against anything else.
create table feedback (
  id bigint primary key generated always as identity,
  text text not null,
  contact text,
  received_on date not null
);
