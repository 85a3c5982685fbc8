import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Checks requests and answers against the contract. An answer loses any field that is not in it. */
export function checkWithZod(fastify: FastifyInstance): void {
  fastify.setValidatorCompiler<z.ZodType>(route =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  fastify.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return answer => JSON.stringify(compiled.parse(answer));
  });
}
