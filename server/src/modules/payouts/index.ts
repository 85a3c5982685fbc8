export { holdPayouts, payoutsHeld, releasePayouts } from './holds.ts';
export { erasePayoutAccount, linkTestAccount, maskReference } from './linking.ts';
export { payOutRemainder, returnPayout } from './pay-out.ts';
export { payoutsModule } from './routes.ts';
