import { routes } from '@vendor-wallet/contract';
import { DateTime } from 'luxon';
import { AUSTIN, payFees, type Merchant } from './actions.ts';
import type { Journal } from './journal.ts';
import type { Phone } from './phones.ts';
import { until } from './until.ts';

async function advance(call: Phone, advanceSeconds: number): Promise<DateTime> {
  // Sent again after a lost reply, it would move the clock twice.
  const options = { isSentOnce: advanceSeconds > 0 };
  const clock = await call(routes.moveClock, { body: { advanceSeconds } }, options);
  return clock ? DateTime.fromISO(clock.now, { zone: AUSTIN.zone }) : advance(call, 0);
}

export async function openCalendar(call: Phone) {
  let now = await advance(call, 0);
  return {
    /** Moves the clock to noon of the next date, far from when fees fall, and gives that date. */
    startNextDay() {
      const noon = now.plus({ days: 1 }).set({ hour: 12, minute: 0 });
      return until('the next day starts', async () => {
        now = await advance(call, noon.diff(now).as('seconds'));
        return now.hasSame(noon, 'day') && now.toISODate();
      });
    },
  };
}

/** Ends once each stall has paid for it. None is ever suspended, so all are charged every night. */
export async function settleNight(
  journal: Journal,
  date: string,
  stalls: Merchant[],
): Promise<void> {
  journal.nights.push(date);
  const hasPaid = async (stall: Merchant) => {
    await payFees(journal, stall);
    const fees = await stall.call(routes.listFees, {});
    return fees?.items[0]?.date === date && fees.owedMinor === 0;
  };
  await Promise.all(
    stalls.map(stall => until(`a stall has paid for ${date}`, () => hasPaid(stall))),
  );
}
