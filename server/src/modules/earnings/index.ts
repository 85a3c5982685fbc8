export { recordCoveredRefund } from './covered-refunds.ts';
export { earningsModule } from './routes.ts';
export { writeStatementMail } from './statement-mail.ts';
