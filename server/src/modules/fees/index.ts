export { addDays, instantOf, localDate } from './calendar.ts';
export { chargeBatch } from './charge.ts';
export { credit, settleFromBalance } from './credit.ts';
export { owedMinorOf } from './debts.ts';
export { returnDebit } from './returns.ts';
export { giveBack } from './give-back.ts';
export { feesModule } from './routes.ts';
export { rezoneFees, startFees } from './schedule.ts';
export { endFees, writeOffFees } from './write-offs.ts';
