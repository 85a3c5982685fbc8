import compress from '@fastify/compress';
import { SERVER_MODE_HEADER, SERVER_TIME_HEADER } from '@vendor-wallet/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { MINUTE_MS } from '../clock.ts';
import type { Context } from '../context.ts';
import { Refusal } from '../refusal.ts';
import type { Authenticate } from './actor.ts';
import { addGuards } from './guards.ts';
import { acceptOnlyJson, MAX_BODY_BYTES } from './json-body.ts';
import { serveOpenApi } from './openapi.ts';
import { servePhoneLinks } from './phone-links.ts';
import { sendProblem } from './problems.ts';
import { checkWithZod } from './schemas.ts';
import { answerUnreadable, serveWebApp } from './web-app.ts';

/** An HTTP server with everything that all routes share, and no route of the API yet. */
export async function createFastify(
  { settings, log, clock }: Context,
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const fastify = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: settings.logLevel !== 'debug' }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for a photo on poor signal.
    requestTimeout: 3 * MINUTE_MS,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // While closing, a request on an open connection is served, and told to close it.
    return503OnClosing: false,
    frameworkErrors: answerUnreadable,
  });
  checkWithZod(fastify);
  fastify.setErrorHandler(sendProblem);
  fastify.setNotFoundHandler((request, reply) =>
    sendProblem(new Refusal('not_found', 'There is no such route.'), request, reply),
  );
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  fastify.addHook('onSend', (_request, reply, _payload, done) => {
    // A request that began before the shutdown would otherwise leave its connection holding it up.
    if (!fastify.server.listening) {
      reply.header('connection', 'close');
    }
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    reply.header(SERVER_MODE_HEADER, settings.mode);
    done();
  });
  acceptOnlyJson(fastify);
  await addGuards(fastify, settings, authenticate);
  await fastify.register(compress, { threshold: 2048, globalDecompression: false });
  await serveOpenApi(fastify, settings.marketName);
  await serveWebApp(fastify, settings);
  servePhoneLinks(fastify, settings);
  return fastify;
}
