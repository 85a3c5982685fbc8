import {
  IDEMPOTENCY_HEADER,
  IdempotencyKey,
  type Route,
  type RouteOutput,
} from '@vendor-wallet/contract';
import type { FastifyContextConfig, FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Settings } from '../settings.ts';
import { takingTurns } from '../turns.ts';
import { admit, type ActorFor, type Bearer } from './actor.ts';
import { withoutNulls } from './json-body.ts';
import { callerOf } from './request-rates.ts';

declare module 'fastify' {
  interface FastifyRequest {
    bearer: Bearer | null;
  }
  interface FastifyContextConfig {
    /** The contract's entry, for routes of the JSON API. */
    route?: Route;
  }
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface Call<R extends Route> {
  actor: ActorFor<R['access']>;
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  key: R extends { keyed: true }
    ? string
    : R extends { takesKey: true }
      ? string | undefined
      : undefined;
  request: FastifyRequest;
}

interface HandlerOptions extends Pick<FastifyContextConfig, 'essential' | 'costly'> {
  /** For a handler that bounds its own work, such as one that waits for mail, a gateway or an upload. */
  takesNoTurn?: true;
}

export interface Api {
  /** Serves a route of the contract. Access, input and output are checked around the handler. */
  handle<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<RouteOutput<R>>,
    options?: HandlerOptions,
  ): void;
  /** For what is not JSON in and out: the webhook, photos, pages and the socket. */
  fastify: FastifyInstance;
  /** Where this process listens. */
  localUrl(): string;
  /** The origin at which the sender of this request reaches the deployment. */
  publicUrl(request: FastifyRequest): string;
}

/** The rest of a caller's requests wait, so that nobody can take every database connection. */
const AT_ONCE_PER_CALLER = 2;

const KeyHeader = z.looseObject({ [IDEMPOTENCY_HEADER]: IdempotencyKey });

function statusOf(route: Route): number {
  if (!route.response) {
    return 204;
  }
  return route.creates ? 201 : 200;
}

const schemaOf = (route: Route): FastifySchema => ({
  ...(route.params && { params: route.params }),
  ...(route.query && { querystring: route.query }),
  ...(route.body && { body: route.body }),
  ...(route.keyed && { headers: KeyHeader }),
  ...(route.takesKey && { headers: KeyHeader.partial() }),
  response: { [statusOf(route)]: route.response ?? z.undefined() },
});

export function createApi(fastify: FastifyInstance, settings: Settings): Api {
  const inCallerTurn = takingTurns(AT_ONCE_PER_CALLER);
  return {
    fastify,
    localUrl: () =>
      fastify.listeningOrigin.replace('0.0.0.0', '127.0.0.1').replace('[::]', '[::1]'),
    publicUrl: request => settings.publicUrl ?? `${request.protocol}://${request.host}`,
    handle(route, handler, { takesNoTurn, ...limits } = {}) {
      const { access } = route;
      const status = statusOf(route);
      const takesTurns = settings.rateLimits && !takesNoTurn;
      fastify.route({
        method: route.method,
        url: route.path,
        schema: schemaOf(route),
        config: { route, ...limits },
        preParsing(request, _reply, _payload, done) {
          if (access !== 'public') {
            admit(request.bearer, access);
          }
          done();
        },
        preValidation(request, _reply, done) {
          const { body = {} } = request;
          // In a PATCH, null asks to clear a field, so it must be obeyed or refused.
          request.body = route.method === 'POST' ? withoutNulls(body) : body;
          done();
        },
        handler(request, reply) {
          const { bearer: actor, params, query, body } = request;
          const key = request.raw.headers[IDEMPOTENCY_HEADER];
          const call = { actor, params, query, body, key, request } as Call<typeof route>;
          reply.status(status);
          return takesTurns ? inCallerTurn(callerOf(request), () => handler(call)) : handler(call);
        },
      });
    },
  };
}
