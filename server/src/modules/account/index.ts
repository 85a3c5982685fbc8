export { chooseRole } from './profile.ts';
export { accountModule } from './routes.ts';
export { changeMerchant, setUpMerchant } from './merchant.ts';
