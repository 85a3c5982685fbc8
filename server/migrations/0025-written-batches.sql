-- When a whole file of the batch was last written. Until there is one, it cannot be confirmed.
alter table bank_batches add column written_at timestamptz;

-- Release 0.1.0 kept no such record, and the bank may have its last batch already.
update bank_batches set written_at = exported_at;
