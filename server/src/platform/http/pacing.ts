/**
 * The server has one thread, so a burst of one sender's requests would stand in front of everyone
 * else's. They are let in a little apart instead.
 */
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { takingTurns } from '../turns.ts';

const APART_MS = 5;
const APART_WHILE_BUSY_MS = 40;
const BUSY_SHARE = 0.8;
/** Less than the time between two searches of someone typing. */
const COSTLY_APART_MS = 250;

async function leaveRoom(): Promise<void> {
  const before = performance.eventLoopUtilization();
  await sleep(APART_MS);
  if (performance.eventLoopUtilization(before).utilization > BUSY_SHARE) {
    await sleep(APART_WHILE_BUSY_MS - APART_MS);
  }
}

/** A sender's lanes take turns, so a long queue in one hardly delays another. The first goes at once. */
export function pacing() {
  const [inLaneTurn, inSenderTurn] = [takingTurns(1), takingTurns(1)];
  return (sender: string, lane: string, isCostly: boolean) =>
    new Promise<void>((letIn, refuse) => {
      inLaneTurn(`${lane} ${isCostly}`, async () => {
        await inSenderTurn(sender, () => {
          letIn();
          return leaveRoom();
        });
        if (isCostly) {
          await sleep(COSTLY_APART_MS);
        }
      }).catch(refuse);
    });
}
