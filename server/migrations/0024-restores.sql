-- One row: how a restored copy knows that it is one, and that bank files may be newer than its books.
create table restore_watch (
  only_row boolean primary key default true check (only_row),
  fingerprint text,
  restored_at_seq bigint
);
insert into restore_watch default values;
