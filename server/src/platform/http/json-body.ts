import { errorCodes, type FastifyInstance } from 'fastify';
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
  fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(bytes.length > 0 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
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

/** Many clients write an optional field that they leave out as null, at any depth. */
export function withoutNulls(body: unknown): unknown {
  if (Array.isArray(body)) {
    return body.map(withoutNulls);
  }
  if (!(body instanceof Object)) {
    return body;
  }
  const given = Object.entries(body).filter(([, value]) => value !== null);
  return Object.fromEntries(given.map(([field, value]) => [field, withoutNulls(value)]));
}
