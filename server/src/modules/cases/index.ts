export {
  eraseReportsBy,
  resolveByHand,
  resolveCase,
  resolveCases,
  type WhichCases,
} from './close.ts';
export {
  findOpenCase,
  openCase,
  openCaseUnlessOneWaits,
  openCorrection,
  readCase,
  type CaseSubject,
} from './queue.ts';
export { addToTrail, findOnTrail, lockTrail } from './trail.ts';
