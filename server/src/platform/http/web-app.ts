import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { APP_PATH, appLinks, isAppPath } from '@vendor-wallet/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendProblem } from './problems.ts';

/**
 * Serves the browser build of the app, and its page at the address of every screen. Files under
 * assets/ carry their hash in their name.
 */
export async function serveWebApp(fastify: FastifyInstance, webDir: string): Promise<void> {
  await fastify.register(serveStatic, { preCompressed: true, root: webDir });
  await fastify.register(serveStatic, {
    preCompressed: true,
    decorateReply: false,
    root: join(webDir, 'assets'),
    prefix: '/assets/',
    maxAge: '1y',
    immutable: true,
  });
  for (const path of [APP_PATH, `${APP_PATH}/*`]) {
    fastify.get(path, { schema: { hide: true } }, (_, reply) => reply.sendFile('index.html'));
  }
}

/** The router cannot read an address that is cut short in a `%` escape, as a pasted link may be. */
export function answerUnreadable(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  if (isAppPath(request.url)) {
    reply.redirect(appLinks.notFound);
  } else {
    sendProblem(error, request, reply);
  }
}
