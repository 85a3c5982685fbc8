import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { APP_PATH, appLinks, isAppPath, WORKER_PATH } from '@vendor-wallet/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sha256 } from '../crypto.ts';
import type { Settings } from '../settings.ts';
import { sendProblem } from './problems.ts';
import { manifestOf, pageOf, workerOf } from './web-shell.ts';

/**
 * Serves the browser build of the app, and its page at the address of every screen. Files under
 * assets/ carry their hash in their name.
 */
export async function serveWebApp(fastify: FastifyInstance, settings: Settings): Promise<void> {
  const shared = { preCompressed: true, decorateReply: false };
  await fastify.register(serveStatic, { ...shared, root: settings.webDir, index: false });
  await fastify.register(serveStatic, {
    ...shared,
    root: join(settings.webDir, 'assets'),
    prefix: '/assets/',
    maxAge: '1y',
    immutable: true,
  });

  /** A browser asks for these again each time, and is spared those that have not changed. */
  const serve = (path: string, type: string, write: (settings: Settings) => Promise<string>) =>
    fastify.get(path, { schema: { hide: true } }, async (request, reply) => {
      const text = await write(settings);
      const etag = `W/"${sha256(text).toString('base64url')}"`;
      reply.headers({ etag, 'cache-control': 'no-cache' });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type(`${type}; charset=utf-8`).send(text);
    });
  for (const path of ['/', '/index.html', APP_PATH, `${APP_PATH}/*`]) {
    serve(path, 'text/html', pageOf);
  }
  serve(WORKER_PATH, 'text/javascript', workerOf);
  serve('/manifest.webmanifest', 'application/manifest+json', manifestOf);
}

/** The router cannot read an address that is cut short in a `%` escape, as a pasted link may be. */
export function answerUnreadable(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  if (isAppPath(request.url)) {
    reply.redirect(appLinks.notFound);
  } else {
    sendProblem(error, request, reply);
  }
}
