export { LateHandOver } from './LateHandOver';
export { collectedAtOf, isCollectable, whyNotCollectable } from './whyNotCollectable';
