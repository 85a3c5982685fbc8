export { payOutRemainder } from './pay-out.ts';
export { returnPayout } from './returns.ts';
export { payoutsModule } from './routes.ts';
