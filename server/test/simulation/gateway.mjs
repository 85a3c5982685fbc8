import { randomUUID } from 'node:crypto';

/** Whether `status` finds the card charged, although no webhook may ever say so. */
export const isPaidAtGateway = amountMinor => amountMinor % 5 === 1;

/** Sends no webhooks: those are steps of the simulation. */
export default () => ({
  createTopUp: async amountMinor => ({
    intentId: `${isPaidAtGateway(amountMinor) ? 'succeeded' : 'pending'}_${randomUUID()}`,
  }),
  status: async intentId => intentId.split('_')[0],
});
