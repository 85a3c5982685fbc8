export { eraseReportsBy, resolveCases, type WhichCases } from './close.ts';
export { openCase, openCorrection, readCase, type CaseSubject } from './queue.ts';
export type { CaseKind } from './tables.ts';
