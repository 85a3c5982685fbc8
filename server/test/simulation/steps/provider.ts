import { provider } from '../gateway.mjs';

export const intentOf = topUp => provider.intents.get(topUp.real.gatewayIntentId);

export function setLine(model, line) {
  model.line = provider.line = line;
}
