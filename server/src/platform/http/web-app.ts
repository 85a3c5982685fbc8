import { join } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the browser build of the app. Files under assets/ carry their hash in their name. */
export async function serveWebApp(fastify: FastifyInstance, webDir: string): Promise<void> {
  const shared = { preCompressed: true, decorateReply: false };
  await fastify.register(serveStatic, { ...shared, root: webDir });
  await fastify.register(serveStatic, {
    ...shared,
    root: join(webDir, 'assets'),
    prefix: '/assets/',
    maxAge: '1y',
    immutable: true,
  });
}
