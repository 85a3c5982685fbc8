export { closeCaseFor } from './close.ts';
export { openCase } from './queue.ts';
export type { CaseKind } from './tables.ts';
