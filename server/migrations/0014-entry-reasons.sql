-- Why the money moved, as a code and its values: {"code": "sale", "orderNumber": "B42"}.
-- Entries never change, so earlier ones keep their `memo` and have no reason.
alter table ledger_entries add column reason jsonb;
