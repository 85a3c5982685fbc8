import type { Problem, RefusalCode } from '@vendor-wallet/contract';
import { CannotStore } from '@/shared/services/cannotStore';

/** The server said no, and changed nothing. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}

/** No usable answer came, so the request may or may not have taken effect. */
export class UnknownOutcome extends Error {}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.problem.code));
}

/** No answer came, or the server failed and may have got halfway. */
export const mayHaveTakenEffect = (error: unknown) =>
  !isRefusal(error) || error.problem.status >= 500;

/** What the server found wrong with one field, if that is why it refused. */
export const fieldFaultOf = (error: unknown, name: string) =>
  isRefusal(error) ? error.problem.errors?.find(({ field }) => field === name)?.message : undefined;

/** A sentence fit to show, whatever was thrown. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal || error instanceof UnknownOutcome || error instanceof CannotStore
    ? error.message
    : 'Something went wrong. Try again.';
}
