import type { RawBuilder } from 'kysely';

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
