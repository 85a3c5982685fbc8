import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { isPaused } from '../bank/index.ts';
import type { Change } from './changes/plan.ts';

const PAUSE_NOTE =
  'This database was restored, so nothing goes to a bank or card. First run "recover" with the bank files written since the backup, or with none if there are none.';

/** For the end of a report. */
export const noteOnPause = async (ctx: Context) =>
  (await isPaused(ctx)) ? { note: PAUSE_NOTE } : {};

/** For a change that sends money out, or counts on a transfer not having been sent. */
export const unlessPaused =
  (change: Change): Change =>
  async (tx, input) => {
    if (await isPaused(tx)) {
      throw new Refusal('invalid_state', PAUSE_NOTE);
    }
    return change(tx, input);
  };
