import type { FastifyInstance } from 'fastify';
import type { Context } from '../../../platform/context.ts';
import { sweepJob, type Job } from '../../../platform/jobs/index.ts';
import { queueOrderMail } from './queue.ts';
import { trackFetches } from './told.ts';

export { writeOrderMail } from './write.ts';

/** Mails order news that no app has fetched. Call it before any route that gives orders is served. */
export const startOrderMail = (fastify: FastifyInstance, ctx: Context): Job[] => [
  queueOrderMail(trackFetches(fastify, ctx)),
  sweepJob('sweep-order-mail', ['orderVersionsTold', 'newOrderMails']),
];
