export { openCase } from './queue.ts';
export type { CaseKind } from './tables.ts';
