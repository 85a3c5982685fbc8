import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { SECOND_MS } from '../clock.ts';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import type { Authenticate } from './actor.ts';
import { limitRequestRates } from './request-rates.ts';
import { discardUnreadBodiesSlowly } from './unread-bodies.ts';

/** The other headers concern pages, and would outweigh most JSON answers. */
const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Security headers, load shedding, who is calling, and how often. */
export async function addGuards(
  fastify: FastifyInstance,
  settings: Settings,
  authenticate: Authenticate,
): Promise<void> {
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
  // The embedded database runs on the event loop, where a pause is no sign of overload.
  if (settings.mode === 'live') {
    await fastify.register(underPressure, {
      maxEventLoopDelay: SECOND_MS,
      pressureHandler: request =>
        request.routeOptions.config.essential
          ? undefined
          : Promise.reject(new Refusal('unavailable')),
    });
  }
  // Before the body is read, so that a stranger cannot make the server parse anything.
  fastify.decorateRequest('bearer', null);
  fastify.addHook('onRequest', async request => {
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token && request.routeOptions.config.route) {
      request.bearer = (await authenticate(token)) ?? null;
    }
  });
  if (settings.rateLimits) {
    await limitRequestRates(fastify);
    discardUnreadBodiesSlowly(fastify);
  }
}
