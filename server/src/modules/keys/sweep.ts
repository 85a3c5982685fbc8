import { sweepJob } from '../../platform/jobs/index.ts';
import type { Module } from '../../platform/module.ts';

export const sweepWithdrawnKeys = sweepJob('sweep-withdrawn-keys', ['withdrawnKeys']);

export const keysModule: Module = () => ({ jobs: [sweepWithdrawnKeys] });
