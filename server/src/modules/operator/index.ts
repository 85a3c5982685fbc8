export { audit } from './audit/audit.ts';
export { restore } from './backup.ts';
export { operate, type Answer, type Report, type Request } from './operate.ts';
export type { Progress } from './progress.ts';
