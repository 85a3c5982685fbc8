/** What the wallet takes for granted of a gateway, as checks that any test runner can run. */
import type { GatewayRig } from '../types.ts';
import { PAYING } from './paying.ts';
import { TAKING_BACK } from './taking-back.ts';
import { openTrial } from './trial.ts';
import { WAITING } from './waiting.ts';

const CHECKS = { ...PAYING, ...WAITING, ...TAKING_BACK };

/** Each `run` rejects if the gateway breaks the rule that its name states. */
export const conformanceChecks = Object.entries(CHECKS).map(([name, check]) => ({
  name,
  run: async (rig: GatewayRig): Promise<void> => check(await openTrial(rig)),
}));
