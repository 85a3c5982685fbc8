-- Each stranger who had the live code mailed, and the idempotency key of each request that did.
alter table sign_in_codes
  alter column stranger_hash type bytea[] using array_remove(array[stranger_hash], null),
  alter column stranger_hash set not null,
  alter column sent_key_hash type bytea[] using array_remove(array[sent_key_hash], null),
  alter column sent_key_hash set not null;
alter table sign_in_codes rename column stranger_hash to stranger_hashes;
alter table sign_in_codes rename column sent_key_hash to sent_key_hashes;
