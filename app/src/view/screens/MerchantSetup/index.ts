export { MerchantSetupScreen } from './MerchantSetupScreen';
