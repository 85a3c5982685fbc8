export { nextAttempt } from './next-attempt.ts';
export { rowJob } from './row-job.ts';
export { jobRunner, runToEnd, type Job, type JobRunner } from './runner.ts';
export { SWEEP_EVERY_MS, sweepJob } from './sweep-job.ts';
