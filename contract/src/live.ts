/**
 * Live updates. The client opens a WebSocket at `LIVE_PATH` and sends a `LiveHello`; the server
 * answers `ready`, then sends hints. A hint only says what to fetch again, so a lost one loses
 * nothing. The server closes with `LIVE_UNAUTHORIZED` when the token is refused, runs out or its
 * sign-in ends. It also pings a merchant's sockets, whose pongs show that the merchant is in touch.
 */
import { z } from 'zod';

export const LIVE_PATH = '/live';
export const LIVE_UNAUTHORIZED = 4401;
/** The server sends `beat` this often, so that a client can tell a dead link from a quiet one. */
export const LIVE_BEAT_SECONDS = 20;

/** `wallet` covers top-ups, payouts and earnings; `stall` a merchant's own profile, menu and fees. */
export const HINT_TOPICS = ['orders', 'wallet', 'stall'] as const;
export type HintTopic = (typeof HINT_TOPICS)[number];

export const LiveHello = z.object({ token: z.string().max(200) });

export type LiveMessage =
  { type: 'ready' } | { type: 'beat' } | { type: 'hint'; topics: HintTopic[] };
