/** The operator's commands as help shows them. Nothing here loads the code that runs them. */
import type { Request } from '../modules/operator/index.ts';

export interface CommandHelp {
  summary: string;
  /** `file` is a path, and any other is the command's subject. */
  args?: (keyof typeof ARGUMENTS)[];
  argsAreOptional?: true;
  /** The flag that may stand in place of the arguments. */
  orFlag?: string;
  options?: Record<string, string>;
  /** It needs a reason, and asks before it acts. */
  changes?: true;
}

export const ARGUMENTS = {
  person: 'an email address, or the id of a user, business or wallet',
  order: "the order's id",
  topup: "the top-up's id, or the gateway's intent id",
  case: "the case's number",
  batch: "the batch's number",
  transfer: 'the reference or id of the payout or debit, as in the bank file',
  file: 'a new file, which only you will be able to read',
  'bank files...': 'every file written since the backup that the bank has, in any order',
};

const PAGED = {
  '--limit <rows>': 'how many rows to show (default: 50)',
  '--skip <rows>': 'how many rows to leave out first',
};
const PART = { '--amount <amount>': 'a part, such as 4.50 (default: all that is left)' };
const FORMAT = { '--format <name>': 'csv, nacha for USD, or sepa for EUR (default: csv)' };

const change = (args: CommandHelp['args'], summary: string, options?: CommandHelp['options']) =>
  ({ summary, args, options, changes: true }) as const;

export const COMMANDS: Record<Request['command'], CommandHelp> = {
  cases: {
    summary: 'list open cases, oldest first',
    options: { '--all': 'include resolved cases, newest first', ...PAGED },
  },
  user: { summary: 'show a person with their money trail', args: ['person'], options: PAGED },
  order: { summary: 'show an order with its money trail', args: ['order'] },
  topup: { summary: 'show a top-up with its webhooks and money trail', args: ['topup'] },
  arrears: { summary: 'list merchants who owe fees', options: PAGED },
  feedback: { summary: 'read feedback, newest first', options: PAGED },
  trail: { summary: "list operators' changes, newest first", options: PAGED },
  audit: { summary: 'recompute the books, and name what is off' },
  export: {
    summary: 'write the ledger as CSV',
    args: ['file'],
    options: {
      '--from <date>': 'the first day in UTC, such as 2030-01-01',
      '--to <date>': 'the last day in UTC',
    },
  },
  backup: { summary: 'copy the whole database, also while it is in use', args: ['file'] },

  resolve: change(['case'], 'close a case without moving money, which declines a request'),
  refund: {
    ...change(['order'], 'refund an order, or grant every request for a refund', {
      '--amount <amount>':
        'a part, such as 4.50 (default: what was asked for, or all that is left)',
      '--requested': 'every order whose refund was asked for, in place of an order',
    }),
    orFlag: 'requested',
  },
  collect: {
    ...change(['order'], 'mark an order collected, 12 hours after acceptance', {
      '--overdue': 'every such order that nobody disputes, in place of an order',
    }),
    orFlag: 'overdue',
  },
  chargeback: change(['topup'], 'record that a credited card payment was taken back', PART),
  'dispute-won': change(['topup'], 'record that the provider returned a disputed payment', PART),
  'allow-topups': change(
    ['person'],
    'forgive a chargeback’s shortfall, so that top-ups work again',
  ),
  'end-topup': change(['topup'], 'fail a top-up that the gateway does not answer for'),
  'gateway-refund': change(['case'], 'record that a case’s money went back to its card'),
  'refund-failed': change(['case'], 'record that an unconfirmed refund never reached its card'),
  'refund-balance': change(['person'], 'send a customer’s balance back to their cards'),
  payout: change(['person'], 'pay out all that is in a wallet', {
    '--holder <name>': "the account holder's name",
    '--account <number>':
      'routing and account number for USD, an IBAN for EUR, elsewhere an IBAN or bank code and account (default: the linked account)',
    '--account-type <type>': 'checking or savings, for USD (default: checking)',
  }),
  hold: change(['person'], "stop a merchant's payouts"),
  release: change(['person'], "let a merchant's payouts go again"),
  waive: {
    ...change(['person'], 'charge no daily fee up to and including a date', {
      '--until <date>': 'the last free day in the stall’s zone, such as 2030-01-31 (required)',
      '--all': 'for every merchant, and those who join meanwhile, in place of a person',
    }),
    orFlag: 'all',
  },
  'write-off': change(['person'], 'forgive the fees that a merchant owes'),
  'allow-debits': change(['person'], 'let a merchant pay by debit after a returned one'),
  recover: {
    ...change(['bank files...'], 'after a restore: book what the bank paid, and let money leave', {
      '--returned <references>':
        'transfers that bounced or were cancelled since the backup, with commas between',
      '--incomplete': 'go on although a file is missing',
    }),
    argsAreOptional: true,
  },

  'bank list': { summary: 'show what waits for the bank, and past batches', options: PAGED },
  'bank export': change(
    ['file'],
    'write waiting payouts and debits, and mark them settled',
    FORMAT,
  ),
  'bank confirm': change(['batch'], 'record that the bank has a batch'),
  'bank reprint': change(['batch', 'file'], 'write an unconfirmed batch again', FORMAT),
  'bank returned': change(['transfer'], 'record that a payout or debit bounced'),
  'bank cancel': change(['transfer'], 'undo a payout or debit that awaits export'),
};
