export { MerchantProfileScreen } from './MerchantProfileScreen';
