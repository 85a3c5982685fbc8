export { MerchantZoneNote } from './MerchantZoneNote';
