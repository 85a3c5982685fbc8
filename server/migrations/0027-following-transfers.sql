-- Why a merchant has no account, where they did not remove it. Linking another removes the row.
create table unlinked_accounts (
  merchant_id uuid primary key references merchants,
  cause text not null check (cause in ('payout_returned', 'debit_returned', 'details_invalid')),
  masked_reference text,
  ended_auto_debit boolean not null,
  unlinked_at timestamptz not null
);

create index mandates_of_merchant on debit_mandates (merchant_id);

update bank_transfers set sent_at = confirmed_at
from bank_batch_lines join bank_batches batch on batch.id = batch_id
where transfer_id = bank_transfers.id and confirmed_at <= coalesce(returned_at, 'infinity');

-- Only the ledger told a cancelled payout from a returned one. Of the debits that one return undid,
-- the first bounced, and the others were taken back before their export.
update bank_transfers set was_cancelled = true
from (
  select transfer.id, kind, memo, reason,
    row_number() over (partition by transfer.wallet_id, kind, entry.external_ref order by entry.seq) as nth
  from bank_transfers transfer
  join ledger_entries entry
    on entry.transfer = kind || ':' || transfer.id || ':returned' and entry.wallet_id is not null
  where returned_at is not null
) undone
where undone.id = bank_transfers.id and settled_at is null and case undone.kind
  when 'debit' then nth > 1
  else memo = 'Payout cancelled by support' or reason ->> 'code' = 'payout_cancelled'
end;

-- Release 0.1.0 stored no mandates. Debits that have yet to reach the bank need one, and so do those
-- to come.
create temporary table open_debits on commit drop as
select transfer.id, merchants.id as merchant_id, user_id, account_id, transfer.created_at,
  idempotency_key is not null as was_asked_for
from bank_transfers transfer join merchants using (wallet_id)
where kind = 'debit' and sent_at is null and returned_at is null and mandate_id is null;

insert into debit_mandates (id, merchant_id, account_id, kind, agreed_by, agreed_at, words)
select id, merchant_id, account_id, 'once', user_id, created_at,
  'Carried over from release 0.1.0, which stored no mandates. The merchant asked in the app for this one debit of the fees that they owed. The words that they saw were not recorded.'
from open_debits where was_asked_for;

insert into debit_mandates (merchant_id, account_id, kind, agreed_by, agreed_at, ended_at, words)
select merchant_id, account_id, 'automatic', user_id, min(since),
  case when not bool_or(is_on) then max(since) end,
  'Carried over from release 0.1.0, which stored no mandates. The merchant had turned on automatic debit of daily fees in the app. When, for which account and to what words was not recorded, so the dates here are those of linking this account or of debits from it.'
from (
  select merchant_id, account.id as account_id, user_id, linked_at as since, true as is_on
  from payout_accounts account join merchants on merchants.id = merchant_id
  where auto_debit
  union all
  select merchant_id, account_id, user_id, created_at, false from open_debits where not was_asked_for
) traces
group by merchant_id, account_id, user_id;

update bank_transfers set mandate_id = case when was_asked_for then debit.id else automatic.id end
from open_debits debit
left join debit_mandates automatic
  on (automatic.merchant_id, automatic.account_id, automatic.kind) = (debit.merchant_id, debit.account_id, 'automatic')
where debit.id = bank_transfers.id;

update debit_mandates set ended_at = agreed_at
where kind = 'once' and account_id not in (select id from payout_accounts);
