export { holdPayouts, payoutsHeld, releasePayouts } from './holds.ts';
export { erasePayoutAccount, linkTestAccount, maskReference } from './linking.ts';
export { payOutRemainder } from './pay-out.ts';
export { returnPayout } from './returns.ts';
export { payoutsModule } from './routes.ts';
