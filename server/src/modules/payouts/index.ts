export { holdPayouts, releasePayouts } from './holds.ts';
export { erasePayoutAccount, linkTestAccount } from './linking.ts';
export { payOutRemainder, returnPayout } from './pay-out.ts';
export { payoutsModule } from './routes.ts';
