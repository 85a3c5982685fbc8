import type { FastifyInstance } from 'fastify';
import { invalidField } from '../refusal.ts';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_DEPTH = 8;

const nestsDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some(inner => nestsDeeperThan(depth - 1, inner)));

/** Bodies are JSON of bounded depth. An empty one counts as none, as many clients send that. */
export function acceptOnlyJson(fastify: FastifyInstance): void {
  const parse = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') {
        return done(null, undefined);
      }
      return parse(request, text, (error, body) => {
        const tooDeep = nestsDeeperThan(MAX_DEPTH, body);
        done(tooDeep ? invalidField('body', `Nest at most ${MAX_DEPTH} levels.`) : error, body);
      });
    },
  );
}
