import swagger from '@fastify/swagger';
import { Problem, routes, type Route } from '@vendor-wallet/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../../../package.json' with { type: 'json' };

const operationIds = new Map<Route, string>(
  Object.entries(routes).map(([id, route]) => [route, id]),
);

const describe = (route: Route, schema: FastifySchema = {}): FastifySchema => ({
  ...schema,
  ...(route.upload && { consumes: ['multipart/form-data'], body: z.object({ photo: z.file() }) }),
  operationId: route.releasedAs ?? operationIds.get(route),
  summary: route.summary,
  description: `Access: ${route.access}.`,
  security: route.access === 'public' ? [] : [{ bearer: [] }],
  response: {
    ...(schema.response as object),
    default: {
      description: 'A refusal',
      content: { 'application/problem+json': { schema: Problem } },
    },
  },
});

export async function serveOpenApi(fastify: FastifyInstance, title: string): Promise<void> {
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title, version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(operation) {
      const route = operation.route.config?.route;
      const schema = route ? describe(route, operation.schema) : operation.schema;
      return jsonSchemaTransform({ ...operation, schema: schema ?? { hide: true } });
    },
  });
  fastify.get('/openapi.json', { config: { costly: true } }, async () => fastify.swagger());
}
