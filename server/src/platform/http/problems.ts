import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isLockBusy, isUnreachable } from '../database/index.ts';
import { invalidFields, Refusal } from '../refusal.ts';

const MAX_FIELDS_NAMED = 20;

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  // What is not an id names no record.
  if (error.validationContext === 'params' && 'id' in (request.params as object)) {
    return new Refusal('not_found');
  }
  if (error.validation) {
    return invalidFields(
      error.validation.slice(0, MAX_FIELDS_NAMED).map(({ instancePath, message = '' }) => ({
        field: instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext),
        message,
      })),
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const status = statusCode === 413 || statusCode === 415 ? statusCode : 400;
    return new Refusal('invalid_request', error.message, { status });
  }
  request.log.error({ err: error, req: request }, 'request failed');
  return new Refusal(isUnreachable(error) || isLockBusy(error) ? 'unavailable' : 'internal');
}

/** Answers any error as RFC 9457 problem details. */
export function sendProblem(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { problem } = refusalFor(error as FastifyError, request);
  if (problem.status === 429 || problem.status === 503) {
    reply.header('retry-after', problem.retryAfterSeconds ?? 1);
  }
  if (problem.status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.status(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
