import type { HintTopic } from '@vendor-wallet/contract';

export type Signal =
  | { kind: 'hint'; userId: string; topics: HintTopic[] }
  | { kind: 'signed-out'; signInId: string }
  | { kind: 'clock-moved' }
  /** The link to the other processes was down for a while, so assume that anything changed. */
  | { kind: 'signals-missed' };

/** Best-effort signals to every process of this deployment. Nothing depends on one arriving. */
export interface Bus {
  publish(signal: Signal): void;
  subscribe(listener: (signal: Signal) => void): void;
}

export function localBus(): Bus {
  const listeners: ((signal: Signal) => void)[] = [];
  return {
    publish: signal => listeners.forEach(listener => listener(signal)),
    subscribe: listener => void listeners.push(listener),
  };
}

/** Tells a user's open apps what to fetch again. Inside `transact`, it waits for the commit. */
export const hint = ({ bus }: { bus: Bus }, userId: string, ...topics: HintTopic[]): void =>
  bus.publish({ kind: 'hint', userId, topics });
