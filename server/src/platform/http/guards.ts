import rateLimit from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { MINUTE_MS, SECOND_MS } from '../clock.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

// Generous, because a mobile carrier puts many phones behind one address.
const REQUESTS_PER_MINUTE = 1200;

/** The other headers concern pages, and would outweigh most JSON answers. */
const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Security headers, the request rate of one address, and load shedding. */
export async function addGuards(fastify: FastifyInstance, settings: Settings): Promise<void> {
  const securePage = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:'],
        // A sandbox is tried from a phone over plain HTTP; a live server has HSTS.
        upgradeInsecureRequests: null,
      },
    },
  });
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.route) {
      reply.headers(JSON_SECURITY_HEADERS);
      done();
    } else {
      securePage(request.raw, reply.raw, () => done());
    }
  });
  if (settings.rateLimits) {
    await fastify.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: MINUTE_MS,
      errorResponseBuilder: (_request, { ttl }) =>
        new Refusal('rate_limited', undefined, { retryAfterSeconds: Math.ceil(ttl / SECOND_MS) }),
    });
  }
  // The embedded database runs on the event loop, where a pause is no sign of overload.
  if (settings.mode === 'live') {
    await fastify.register(underPressure, {
      maxEventLoopDelay: SECOND_MS,
      pressureHandler: () => Promise.reject(new Refusal('unavailable')),
    });
  }
}
