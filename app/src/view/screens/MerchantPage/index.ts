export { MerchantPageScreen } from './MerchantPageScreen';
