export {
  eraseReportsBy,
  listOpenCases,
  resolveByHand,
  resolveCase,
  resolveCases,
  type WhichCases,
} from './close.ts';
export {
  addToCase,
  findOpenCase,
  hasReported,
  lockOpenCase,
  openCase,
  openCaseUnlessOneWaits,
  openCorrection,
  readCase,
  rewordCase,
  type CaseSubject,
  type NewCase,
} from './queue.ts';
export type { CaseKind } from './tables.ts';
export { addToTrail, findOnTrail, lockTrail } from './trail.ts';
