/** How many requests one caller may send to this process. */
import { setTimeout as sleep } from 'node:timers/promises';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import { Refusal } from '../refusal.ts';
import { pacing } from './pacing.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * What others send from the same address must never get it refused, so past the rate it is only
     * slowed. For health checks, and for routes that learn who is calling from a secret of their own.
     */
    essential?: true;
    requestsPerMinute?: number;
    /** It keeps the processor for milliseconds, so one caller's requests for it are spread out. */
    costly?: true;
  }
}

const REQUESTS_PER_MINUTE = 1200;
/** A person's first requests in a minute are not held back at all. */
const UNPACED_PER_MINUTE = 30;
const CALLERS_REMEMBERED = 50_000;

/** Answered at once, a flood would come straight back and take the processor with its refusals. */
const SLOWED_BY_MS = 250;

/**
 * One address of IPv4, or the /64 that one customer of IPv6 has. A closed socket has none, whatever
 * Fastify's types say. Its caller will read no answer, so all such can count as one.
 */
export const addressOf = ({ ip }: FastifyRequest): string => (ip ? normalizeIP(ip) : 'hung up');

/**
 * Someone who is signed in is one caller, wherever they are. Many phones share an address, so that
 * is a caller for each route, and a flood of one route leaves it the others.
 */
export const callerOf = (request: FastifyRequest): string =>
  request.bearer?.userId ?? `${addressOf(request)} ${request.routeOptions.url}`;

export async function limitRequestRates(fastify: FastifyInstance): Promise<void> {
  await fastify.register(rateLimit, {
    global: false,
    cache: CALLERS_REMEMBERED,
    timeWindow: MINUTE_MS,
    max: request => request.routeOptions.config.requestsPerMinute ?? REQUESTS_PER_MINUTE,
    keyGenerator: callerOf,
  });
  const count = fastify.createRateLimit();
  const pace = pacing();

  fastify.addHook('onRequest', async (request, reply) => {
    const rate = await count(request);
    if (rate.isAllowed) {
      return;
    }
    reply.headers({
      'x-ratelimit-limit': rate.max,
      'x-ratelimit-remaining': rate.remaining,
      'x-ratelimit-reset': rate.ttlInSeconds,
    });
    const { costly, essential, route } = request.routeOptions.config;
    // A lapsed token must get its 401, which is what makes the app renew it.
    const mayBeRefused = !essential && !(route && route.access !== 'public' && !request.bearer);
    if (rate.isExceeded) {
      // By chance, or a flood's requests would all come back in the same moment.
      await sleep(SLOWED_BY_MS * (1 + Math.random()));
      if (mayBeRefused) {
        throw new Refusal('rate_limited', undefined, { retryAfterSeconds: rate.ttlInSeconds });
      }
    }
    const isOrdinary = request.bearer && rate.max - rate.remaining <= UNPACED_PER_MINUTE;
    if (costly || !isOrdinary) {
      const sender = request.bearer?.userId ?? addressOf(request);
      const letIn = pace(sender, callerOf(request), Boolean(costly));
      await (mayBeRefused ? letIn : letIn.catch(() => undefined));
    }
  });
}
