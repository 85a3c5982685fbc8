import { sql, type RawBuilder } from 'kysely';

export interface Fault {
  /** The wallet, transfer or record that is off. */
  subject: string;
  problem: string;
  expectedMinor: number | null;
  foundMinor: number | null;
}

/**
 * Checks share no code with the services that write money, so one mistake cannot hide itself.
 * `faults` selects a row for each thing that is off, with the columns of `Fault` in their order.
 */
export interface Check {
  name: string;
  faults: RawBuilder<unknown>;
}

/** Compares the entries in `scope` with `due`: rows of name, type, amount, source and destination. */
export const transfersMatch = (scope: RawBuilder<unknown>, due: RawBuilder<unknown>) => sql`
  select coalesce(due.transfer, made.transfer),
    case
      when made.transfer is null then 'Its entries are missing.'
      when due.transfer is null then 'No record calls for these entries.'
      else 'Its entries have the wrong amount, type or account.'
    end,
    due.amount, made.amount
  from (${due}) due (transfer, type, amount, source, destination)
  full join (
    select transfer, count(*) = 2 and min(type) = max(type) as paired,
      min(type)::text as type, max(amount_minor) as amount,
      min(coalesce(wallet_id::text, account::text)) filter (where amount_minor < 0) as source,
      min(coalesce(wallet_id::text, account::text)) filter (where amount_minor > 0) as destination
    from ledger_entries where ${scope} group by transfer
  ) made on made.transfer = due.transfer
  where (true, due.type, due.amount, due.source, due.destination)
    is distinct from (made.paired, made.type, made.amount, made.source, made.destination)`;
