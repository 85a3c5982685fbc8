import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

/**
 * Tokens, codes and contact details stay out of the log because nothing that holds them is
 * serialized: a request is its route's pattern, and an error loses the fields in which database
 * and mail libraries quote their input.
 */
export function openLog(settings: Settings, destination?: DestinationStream): Log {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error: NodeJS.ErrnoException) => ({
      code: error.code,
      stack: String(error.stack ?? error).replace(/[^\s<>/"']+@[^\s<>/"']+/g, '[email]'),
    }),
  };
  return pino({ level: settings.logLevel, serializers }, destination ?? process.stderr);
}
